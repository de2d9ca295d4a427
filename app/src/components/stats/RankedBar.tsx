import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatPercent } from '../../format/numbers';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';

type RankedBarProps = { label: string; detail: string; ratio: number | null };

/** The compact bar of a long list: the counts sit beside the label, the percentage at the end. */
export function RankedBar({ label, detail, ratio }: RankedBarProps): ReactNode {
  return (
    <Row>
      <Column fill gap={spacing.xs}>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        </Row>
        <ProgressBar ratio={ratio} />
      </Column>
      <AppText variant="bodyStrong" align="right" style={styles.percent}>
        {formatPercent(ratio)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 42 },
});
