import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/tokens';
import type { BucketReading } from './trendMetric';

type TrendHeadlineProps = BucketReading & { name: string; onOpenMatches?: () => void };

export function TrendHeadline({
  name,
  value,
  detail,
  onOpenMatches,
}: TrendHeadlineProps): ReactNode {
  const content = (
    <Row gap={GUTTER} style={{ minHeight: MIN_TARGET_SIZE }}>
      <AppText variant="largeTitle" maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <Column fill gap={0}>
        <AppText variant="captionStrong">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </Column>
      {onOpenMatches && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Row>
  );

  if (!onOpenMatches) return content;
  return (
    <Touchable aria-label={`${name}: ${value}, ${detail}. Show matches`} onPress={onOpenMatches}>
      {content}
    </Touchable>
  );
}
