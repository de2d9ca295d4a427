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
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { MetricBar } from '../MetricBar';
import { ProgressBar } from '../ProgressBar';
import { Ring } from '../Ring';
import { Touchable } from '../Touchable';

type RateProps = { label: string; rate: Rate; unit: CaseUnit };

type PressableRateProps = RateProps & { onPress?: () => void };

/** A rate across the full width of a card. */
export function RateBar(props: PressableRateProps): ReactNode {
  const { label, rate, unit, onPress } = props;

  return (
    <RateTarget {...props}>
      <Column gap={spacing.xs} aria-hidden>
        <MetricBar label={label} value={formatPercent(rate.ratio)} ratio={rate.ratio} />
        <Row justify="space-between">
          <AppText variant="caption" color="secondaryText">
            {describeRate(rate, unit)}
          </AppText>
          {onPress && <Icon name="chevron-forward" size={16} color="secondaryText" />}
        </Row>
      </Column>
    </RateTarget>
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

export function RateColumn(props: PressableRateProps): ReactNode {
  const { label, rate, unit, onPress } = props;

  return (
    <Column fill>
      <RateTarget {...props}>
        <Column gap={spacing.xs}>
          <AppText variant="captionStrong">{label}</AppText>
          <Row justify="space-between">
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {formatPercent(rate.ratio)}
            </AppText>
            {onPress && <Icon name="chevron-forward" size={16} color="secondaryText" />}
          </Row>
          <ProgressBar ratio={rate.ratio} />
          <RateCounts rate={rate} unit={unit} align="left" />
        </Column>
      </RateTarget>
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

/** Makes a figure one element for screen readers, and a button if it has `onPress`. */
function RateTarget({
  label,
  rate,
  unit,
  onPress,
  children,
}: PressableRateProps & { children: ReactNode }): ReactNode {
  const accessibilityLabel = formatRateLabel(label, rate, unit);

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel}>
      {children}
    </View>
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
