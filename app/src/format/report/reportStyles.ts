import { createColors } from '../../theme/colors';

const light = createColors('light', 'lime');
const dark = createColors('dark', 'lime');

/**
 * An A4 page is 793 × 1122 CSS pixels in Chromium and on Android, and 744 × 1052 on iOS. The layout
 * is therefore fluid and sets no page height, and the content must fit the smaller of the two.
 */
export const REPORT_STYLES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { min-width: 720px; padding: 32px 32px 0; background: ${light.surface}; color: ${light.text};
    font: 12px/16px -apple-system, Roboto, Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
  svg { display: block; }
  h2 { margin-bottom: 10px; padding-bottom: 5px; border-bottom: 1.5px solid ${light.text};
    font-size: 11px; letter-spacing: 0.8px; text-transform: uppercase; }
  small { color: ${light.secondaryText}; font-size: 11px; font-weight: 400; }
  footer { margin-top: 16px; color: ${light.secondaryText}; font-size: 10px; line-height: 14px; }

  header { display: flex; align-items: center; gap: 16px; padding: 20px 24px; border-radius: 16px;
    background: ${dark.background}; color: ${dark.text}; }
  header p { color: ${dark.secondaryText}; }
  h1 { margin: 10px 0 4px; font-size: 24px; line-height: 27px; overflow-wrap: anywhere; }
  .player { flex: 1; min-width: 0; }
  .brand { display: flex; align-items: center; gap: 5px; color: ${dark.accent}; font-size: 14px; }
  .brand svg { width: 20px; height: 20px; margin-left: -3px; fill: currentColor; }
  .ring { width: 92px; height: 92px; }
  .ring circle { fill: none; stroke: ${dark.raisedSurface}; stroke-width: 10; }
  .ring .arc { stroke: ${dark.accent}; stroke-linecap: round; }
  .ring text { fill: ${dark.text}; font-size: 30px; font-weight: 700; text-anchor: middle; }
  .level-label { display: block; margin-bottom: 5px; font-size: 17px; }

  section { margin-top: 20px; }
  .columns { display: flex; gap: 24px; }
  .columns > * { flex: 1; min-width: 0; }

  .factor + .factor { margin-top: 7px; }
  .factor-title { display: flex; justify-content: space-between; }
  .bar { margin: 3px 0 2px; border-radius: 3px; background: ${light.raisedSurface}; }
  .bar div { height: 6px; border-radius: 3px; background: ${light.accent}; }

  .history { width: 100%; }
  .history line { stroke: ${light.border}; }
  .history polygon { fill: ${light.accentTint}; }
  .history polyline { fill: none; stroke: ${light.accent}; stroke-width: 2; stroke-linejoin: round; }
  .history circle { fill: ${light.accent}; }
  .history text { fill: ${light.secondaryText}; font-size: 10px; }

  table { width: 100%; margin: -6px 0 4px; border-collapse: collapse; white-space: nowrap; }
  th, td { padding: 3px 0; border-bottom: 1px solid ${light.border}; text-align: right; }
  th { color: ${light.secondaryText}; font-size: 11px; font-weight: 400; }
  th:first-child, td:first-child { text-align: left; }
  td:last-child { width: 18%; font-weight: 700; }

  .tip { padding: 12px 14px; border-radius: 12px; background: ${light.accentTint}; }
  .tip h3 { margin-bottom: 4px; color: ${light.accent}; font-size: 14px; }
  .tip h4 { margin-top: 8px; font-size: 12px; }
`;
