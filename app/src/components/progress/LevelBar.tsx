import type { ReactNode } from 'react';

import type { LevelProgress } from '../../domain/progress/levels';
import { formatCount } from '../../format/numbers';
import { formatXp } from '../../format/progressLabels';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';

export function LevelBar({ level, totalXp, nextLevelXp, ratio }: LevelProgress): ReactNode {
  return (
    <Column>
      <Row justify="space-between">
        <AppText variant="bodyStrong">Level {level}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatCount(totalXp)} / {formatXp(nextLevelXp)}
        </AppText>
      </Row>
      <ProgressBar ratio={ratio} />
    </Column>
  );
}
