import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RankedBar } from '../../../components/stats/RankedBar';
import { StatCard } from '../../../components/stats/StatCard';
import type { ShotTypeStats } from '../../../domain/statistics/shotTypeStats';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { formatRateLabel, formatWinCount } from '../../../format/statsLabels';

export function ShotShareCard({ shotTypes }: { shotTypes: ShotTypeStats[] }): ReactNode {
  const taggedTypes = shotTypes.filter(({ shotCount }) => shotCount > 0);
  const hasMissingShare = taggedTypes.some(({ share }) => share.ratio === null);

  return (
    <StatCard
      title="Shot Share"
      explanation="How much of your game each shot makes up, counting every winner, error and shot in play that you tagged."
      footnote={hasMissingShare ? `Shares need ${MIN_SAMPLE_SIZE} tagged shots in all.` : undefined}
    >
      {orderBy(taggedTypes, ['shotCount'], ['desc']).map(({ type, share }) => (
        <View
          key={type}
          accessible
          aria-label={formatRateLabel(`${SHOT_TYPE_LABELS[type]} share`, share, 'shot')}
        >
          <RankedBar
            label={SHOT_TYPE_LABELS[type]}
            detail={formatWinCount(share)}
            ratio={share.ratio}
          />
        </View>
      ))}
    </StatCard>
  );
}
