import { useMemo, type ReactNode } from 'react';

import { computeSkillHistory } from '../../domain/skill/skillHistory';
import { getLevelLabel } from '../../domain/skill/skillLevel';
import { computeWinRate } from '../../domain/statistics/results';
import { formatCount, formatLevel, formatPercent } from '../../format/numbers';
import { HAND_LABELS } from '../../format/playerLabels';
import { usePlayerHistory } from '../../hooks/usePlayerHistory';
import { useProfile } from '../../stores/profile';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { FigureRow } from '../FigureRow';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';

/** The player and their career figures. The level is the latest estimate, else their own rating. */
export function ProfileCard(): ReactNode {
  const { displayName, hand, selfLevel } = useProfile();
  const history = usePlayerHistory();
  const winRate = useMemo(() => computeWinRate(history.matches), [history]);
  const estimate = useMemo(() => computeSkillHistory(history).at(-1), [history]);
  const level = estimate?.level ?? selfLevel;
  const isSelfRated = !estimate && selfLevel !== null;

  return (
    <Card>
      <Row gap={spacing.md}>
        <Avatar name={displayName} size={64} isHighlighted />
        <Column fill gap={6}>
          <AppText variant="title">{displayName}</AppText>
          <Row wrap gap={6}>
            {level !== null && <Pill tone="accent" label={getLevelLabel(level)} />}
            <Pill label={HAND_LABELS[hand]} />
          </Row>
        </Column>
      </Row>
      <Divider />
      <FigureRow
        figures={[
          { label: 'Matches', value: formatCount(history.matches.length) },
          { label: 'Win rate', value: formatPercent(winRate.ratio) },
          { label: isSelfRated ? 'Self-rated' : 'Skill level', value: formatLevel(level) },
        ]}
      />
    </Card>
  );
}
