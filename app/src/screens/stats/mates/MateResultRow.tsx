import type { ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { RankedBar } from '../../../components/stats/RankedBar';
import { Touchable } from '../../../components/Touchable';
import type { MateRow } from '../../../domain/statistics/mateStats';
import type { StatsFilter } from '../../../domain/statistics/statsScope';
import { countLost } from '../../../domain/statistics/winCount';
import { formatSigned } from '../../../format/numbers';
import { formatRateLabel } from '../../../format/statsLabels';
import { useTabNavigation } from '../../../navigation/types';
import { GUTTER, spacing } from '../../../theme/tokens';

export function MateResultRow({ row, filter }: { row: MateRow; filter: StatsFilter }): ReactNode {
  const navigation = useTabNavigation();
  const { mate, winRate, gameDifference } = row;
  const gamesText = `games ${formatSigned(gameDifference)}`;

  return (
    <Touchable
      aria-label={`${formatRateLabel(mate.name, winRate, 'match')}, ${gamesText}`}
      onPress={() => navigation.navigate('MateDetail', { mateId: mate.id, filter })}
    >
      <Row gap={GUTTER} style={{ paddingVertical: spacing.sm }}>
        <Avatar name={mate.name} />
        <Column fill>
          <RankedBar
            label={mate.name}
            detail={`${winRate.wonCount}–${countLost(winRate)} · ${gamesText}`}
            ratio={winRate.ratio}
          />
        </Column>
      </Row>
    </Touchable>
  );
}
