import type { ReactNode } from 'react';

import type { Direction, RateChange } from '../../format/statsLabels';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

const DIRECTION_COLORS: Record<Direction, ColorName> = {
  up: 'accent',
  down: 'danger',
  unchanged: 'secondaryText',
};

export function ChangeArrow({ direction }: { direction: Direction }): ReactNode {
  if (direction === 'unchanged') return null;
  return <Icon name={`caret-${direction}`} size={16} color={DIRECTION_COLORS[direction]} />;
}

export function ChangeText({ change }: { change: RateChange | null }): ReactNode {
  if (!change) return null;
  return (
    <Row align="flex-start" gap={spacing.xs}>
      <ChangeArrow direction={change.direction} />
      <AppText variant="caption" color={DIRECTION_COLORS[change.direction]}>
        {change.text}
      </AppText>
    </Row>
  );
}
