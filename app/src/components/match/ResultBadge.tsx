import type { ReactNode } from 'react';

import type { MatchResult } from '../../domain/matches/types';
import { RESULT_LABELS } from '../../format/matchLabels';
import { AppText } from '../AppText';
import { Circle } from '../Circle';

const RESULT_SYMBOLS: Record<MatchResult, string> = { win: 'W', loss: 'L', none: '–' };

type ResultBadgeProps = { result: MatchResult; size?: number };

export function ResultBadge({ result, size = 36 }: ResultBadgeProps): ReactNode {
  const isWin = result === 'win';

  return (
    <Circle
      role="img"
      aria-label={RESULT_LABELS[result]}
      size={size}
      color={isWin ? 'accent' : 'raisedSurface'}
    >
      <AppText
        variant="title"
        color={isWin ? 'onAccent' : 'secondaryText'}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.42) }}
      >
        {RESULT_SYMBOLS[result]}
      </AppText>
    </Circle>
  );
}
