import type { ReactNode } from 'react';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';

type MetricBarProps = ProgressBarProps & { label: string; value: string; caption?: string };

/** A label and its value above a bar, with the counts or an explanation below. */
export function MetricBar({ label, value, caption, ...barProps }: MetricBarProps): ReactNode {
  return (
    <Column gap={spacing.xs} accessible>
      <Row>
        <AppText variant="bodyStrong" style={{ flex: 1 }}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Row>
      <ProgressBar {...barProps} />
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
    </Column>
  );
}
