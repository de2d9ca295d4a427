import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

export type Figure = { label: string; value: string };

/** Two to four headline figures side by side. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
        <Column key={label} fill gap={2} accessible aria-label={`${label}: ${value}`}>
          <AppText variant="title" align="center" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
