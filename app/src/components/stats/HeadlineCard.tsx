import type { ReactNode } from 'react';

import type { Rate } from '../../domain/statistics/winCount';
import { formatPercent } from '../../format/numbers';
import { formatRateLabel, formatRequirement, type CaseUnit } from '../../format/statsLabels';
import { GUTTER, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Divider } from '../Divider';
import { Column, Row } from '../Layout';
import { Ring } from '../Ring';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type HeadlineCardProps = {
  title: string;
  explanation: string;
  rate: Rate;
  unit: CaseUnit;
  /** The counts behind `rate`. */
  headline: string;
  /** Further lines beside the ring. */
  children?: ReactNode;
  footer?: ReactNode;
};

/** The main rate of a tab or screen, as a ring beside its counts. */
export function HeadlineCard({
  title,
  explanation,
  rate,
  unit,
  headline,
  children,
  footer,
}: HeadlineCardProps): ReactNode {
  const isNarrow = useIsNarrowScreen();

  return (
    <Card>
      <Row gap={isNarrow ? GUTTER : spacing.md}>
        <Ring
          size={isNarrow ? 84 : 100}
          ratio={rate.ratio}
          text={formatPercent(rate.ratio)}
          accessibilityLabel={formatRateLabel(title, rate, unit)}
        />
        <Column fill gap={spacing.xs}>
          <CardHeader title={title} explanation={explanation} />
          <AppText variant={isNarrow ? 'headline' : 'heading'} style={{ pointerEvents: 'none' }}>
            {headline}
          </AppText>
          {rate.ratio === null && (
            <AppText variant="caption" color="secondaryText">
              {formatRequirement(rate, unit)}
            </AppText>
          )}
          {children}
        </Column>
      </Row>
      {footer && <Divider />}
      {footer}
    </Card>
  );
}
