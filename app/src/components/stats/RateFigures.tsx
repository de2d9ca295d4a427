import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Rate } from '../../domain/statistics/winCount';
import { formatPercent } from '../../format/numbers';
import {
  describeRate,
  formatRateLabel,
  formatRequirement,
  formatWinCount,
  type CaseUnit,
} from '../../format/statsLabels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { MetricBar } from '../MetricBar';
import { ProgressBar } from '../ProgressBar';
import { Ring } from '../Ring';

type RateProps = { label: string; rate: Rate; unit: CaseUnit };

/** A rate across the full width of a card. */
export function RateBar({ label, rate, unit }: RateProps): ReactNode {
  return (
    <View accessible aria-label={formatRateLabel(label, rate, unit)}>
      <View aria-hidden>
        <MetricBar
          label={label}
          value={formatPercent(rate.ratio)}
          ratio={rate.ratio}
          caption={describeRate(rate, unit)}
        />
      </View>
    </View>
  );
}

/** Sets two or three of `RateColumn` or `RateRing` side by side. */
export function RateComparison({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="flex-start" gap={spacing.md}>
      {children}
    </Row>
  );
}

export function RateColumn({ label, rate, unit }: RateProps): ReactNode {
  return (
    <Column fill gap={spacing.xs} accessible aria-label={formatRateLabel(label, rate, unit)}>
      <AppText variant="captionStrong">{label}</AppText>
      <AppText variant="title" maxFontSizeMultiplier={1.3}>
        {formatPercent(rate.ratio)}
      </AppText>
      <ProgressBar ratio={rate.ratio} />
      <RateCounts rate={rate} unit={unit} align="left" />
    </Column>
  );
}

export function RateRing({ label, rate, unit }: RateProps): ReactNode {
  return (
    <Column fill align="center">
      <Ring
        size={80}
        ratio={rate.ratio}
        text={formatPercent(rate.ratio)}
        accessibilityLabel={formatRateLabel(label, rate, unit)}
      />
      <Column gap={0} aria-hidden>
        <AppText variant="bodyStrong" align="center">
          {label}
        </AppText>
        <RateCounts rate={rate} unit={unit} align="center" />
      </Column>
    </Column>
  );
}

export function RatesBySet({ rates, unit }: { rates: Rate[]; unit: CaseUnit }): ReactNode {
  return (
    <RateComparison>
      {rates.map((rate, index) => (
        <RateColumn key={index} label={`Set ${index + 1}`} rate={rate} unit={unit} />
      ))}
    </RateComparison>
  );
}

type RateCountsProps = Omit<RateProps, 'label'> & { align: 'left' | 'center' };

function RateCounts({ rate, unit, align }: RateCountsProps): ReactNode {
  return (
    <View>
      {rate.totalCount > 0 && (
        <AppText variant="caption" color="secondaryText" align={align}>
          {formatWinCount(rate)}
        </AppText>
      )}
      {rate.ratio === null && (
        <AppText variant="footnote" color="secondaryText" align={align}>
          {formatRequirement(rate, unit)}
        </AppText>
      )}
    </View>
  );
}
