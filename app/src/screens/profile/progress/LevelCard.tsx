import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Ring } from '../../../components/Ring';
import type { LevelProgress } from '../../../domain/progress/levels';
import { formatPercent } from '../../../format/numbers';
import { formatXp } from '../../../format/progressLabels';
import { useTabNavigation } from '../../../navigation/types';
import { GUTTER } from '../../../theme/tokens';

export function LevelCard({ level, totalXp, nextLevelXp, ratio }: LevelProgress): ReactNode {
  const navigation = useTabNavigation();

  return (
    <Card>
      <Row gap={GUTTER}>
        <Ring
          size={76}
          ratio={ratio}
          text={String(level)}
          accessibilityLabel={`${formatPercent(ratio)} of the way to level ${level + 1}`}
        />
        <Column fill gap={0}>
          <AppText role="heading" variant="heading">
            Level {level}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatXp(nextLevelXp - totalXp)} to level {level + 1}
          </AppText>
        </Column>
        <Button variant="link" label="XP Log" onPress={() => navigation.navigate('XpLog')} />
      </Row>
    </Card>
  );
}
