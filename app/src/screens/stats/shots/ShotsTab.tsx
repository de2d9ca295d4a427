import { useMemo, type ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { SectionHeading } from '../../../components/SectionHeading';
import type { ShotType } from '../../../domain/scoring/types';
import { computeShotStats } from '../../../domain/statistics/shotStats';
import { useTabNavigation } from '../../../navigation/types';
import type { ScopeProps } from '../useStatsScope';
import { AccuracyCard } from './AccuracyCard';
import { OutcomesCard } from './OutcomesCard';
import { PatternCards } from './PatternCards';
import { RankingCards } from './RankingCards';
import { ShotPairsCard } from './ShotPairsCard';
import { ShotShareCard } from './ShotShareCard';

export function ShotsTab({ scope }: ScopeProps): ReactNode {
  const navigation = useTabNavigation();
  const stats = useMemo(() => computeShotStats(scope), [scope]);

  function openShot(shotType: ShotType): void {
    navigation.navigate('ShotDetail', { shotType, filter: scope.filter });
  }

  if (stats.taggedMatchCount === 0) {
    return (
      <EmptyState
        icon="locate-outline"
        title="No tagged shots"
        message="Tag your winners and errors while you score a match to see your accuracy, strengths and patterns."
        action={{ label: 'New Match', onPress: () => navigation.navigate('MatchEditor') }}
      />
    );
  }
  return (
    <>
      <AccuracyCard scope={scope} stats={stats} />
      <RankingCards ranking={stats} onOpenShot={openShot} />
      <OutcomesCard shotTypes={stats.shotTypes} onOpenShot={openShot} />
      <ShotShareCard shotTypes={stats.shotTypes} />
      <SectionHeading title="Patterns" />
      <PatternCards patterns={stats.patterns} />
      <ShotPairsCard pairs={stats.patterns.pairs} />
    </>
  );
}
