import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { LargeHeader } from '../../components/ScreenHeader';
import { ScrollArea } from '../../components/ScrollArea';
import { PeriodButton } from '../../components/stats/PeriodButton';
import { TopTabs } from '../../components/TopTabs';
import type { Period } from '../../domain/statistics/period';
import { useTabNavigation } from '../../navigation/types';
import { updateSettings, useSettings } from '../../stores/settings';
import { useStores } from '../../stores/StoresContext';
import { ActiveFilters } from './filter/ActiveFilters';
import { EmptyScope } from './filter/EmptyScope';
import { FilterButton } from './filter/FilterButton';
import { NO_MATCH_FILTER } from './filter/matchFilter';
import { MatesTab } from './mates/MatesTab';
import { OverviewTab } from './overview/OverviewTab';
import { PointsTab } from './points/PointsTab';
import { ShotsTab } from './shots/ShotsTab';
import { useStatsScope } from './useStatsScope';

type StatsTab = 'overview' | 'shots' | 'points' | 'mates';

const TAB_OPTIONS: Option<StatsTab>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'shots', label: 'Shots' },
  { value: 'points', label: 'Points' },
  { value: 'mates', label: 'Mates' },
];

export function StatsScreen(): ReactNode {
  const stores = useStores();
  const { statsPeriod } = useSettings();
  const [tab, setTab] = useState<StatsTab>('overview');
  const [matchFilter, setMatchFilter] = useState(NO_MATCH_FILTER);
  const scope = useStatsScope({ ...matchFilter, period: statsPeriod });
  const setPeriod = (period: Period): void => updateSettings(stores, { statsPeriod: period });

  if (scope.history.matches.length === 0) return <FirstMatchPrompt />;

  const header = (
    <>
      <LargeHeader title="Stats">
        <PeriodButton period={statsPeriod} onChange={setPeriod} />
        <FilterButton scope={scope} onChange={setMatchFilter} />
      </LargeHeader>
      <TopTabs label="Statistics" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <ActiveFilters filter={matchFilter} onChange={setMatchFilter} />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {scope.matches.length === 0 ? (
        <ScrollArea>
          <EmptyScope scope={scope} onChangePeriod={setPeriod} onChangeFilter={setMatchFilter} />
        </ScrollArea>
      ) : (
        <ScrollArea key={tab}>
          {tab === 'overview' && <OverviewTab scope={scope} onOpenTab={setTab} />}
          {tab === 'shots' && <ShotsTab scope={scope} />}
          {tab === 'points' && <PointsTab scope={scope} />}
          {tab === 'mates' && <MatesTab scope={scope} />}
        </ScrollArea>
      )}
    </Screen>
  );
}

function FirstMatchPrompt(): ReactNode {
  const navigation = useTabNavigation();

  return (
    <Screen header={<LargeHeader title="Stats" />}>
      <EmptyState
        icon="stats-chart"
        title="Log your first match"
        message="Score a match or enter its result to see whether you are improving, what wins you matches and what to train."
        action={{ label: 'New Match', onPress: () => navigation.navigate('MatchEditor') }}
      />
    </Screen>
  );
}
