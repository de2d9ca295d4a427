import { chromium } from '@playwright/test';

import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from '../../app/src/theme/brandMark';
import { createColors } from '../../app/src/theme/colors';
import { getLaunchOptions } from '../../e2e/support/chromium';

const DARK = createColors('dark', 'lime');
const LIGHT = createColors('light', 'lime');

/** `markRatio` is the mark's share of the image. Android masks an adaptive icon to its middle 61%. */
const IMAGES = [
  { name: 'icon', size: 1024, markRatio: 0.72, color: DARK.accent, background: DARK.background },
  { name: 'adaptive-icon', size: 1024, markRatio: 0.5, color: DARK.accent },
  { name: 'notification-icon', size: 96, markRatio: 0.92, color: 'white' },
  { name: 'splash-dark', size: 512, markRatio: 1, color: DARK.accent },
  { name: 'splash-light', size: 512, markRatio: 1, color: LIGHT.accent },
];

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markRatio, color, background = 'transparent' } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${size * markRatio}" viewBox="${BRAND_MARK_VIEW_BOX}">
          <path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd" />
        </svg>
      </body>`);
    await page.screenshot({ path: `app/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
