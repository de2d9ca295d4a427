import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { Row } from '../../../components/Layout';
import { createOptions } from '../../../components/option';
import { ACCENT_NAMES, THEME_MODES } from '../../../domain/settings/types';
import { updateSettings, useSettings } from '../../../stores/settings';
import { useStores } from '../../../stores/StoresContext';
import { AccentSwatch } from './AccentSwatch';

const THEME_OPTIONS = createOptions(THEME_MODES, {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function AppearanceCard(): ReactNode {
  const stores = useStores();
  const settings = useSettings();

  return (
    <Card>
      <SegmentedField
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.themeMode}
        onChange={(themeMode) => updateSettings(stores, { themeMode })}
      />
      <Field label="Accent">
        <Row role="radiogroup" aria-label="Accent">
          {ACCENT_NAMES.map((accentName) => (
            <AccentSwatch
              key={accentName}
              accentName={accentName}
              isSelected={accentName === settings.accentName}
              onPress={() => updateSettings(stores, { accentName })}
            />
          ))}
        </Row>
      </Field>
    </Card>
  );
}
