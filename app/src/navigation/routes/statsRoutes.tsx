import type { ShotType } from '../../domain/scoring/types';
import type { StatsFilter } from '../../domain/statistics/statsScope';
import { MateDetailScreen } from '../../screens/stats/mates/MateDetailScreen';
import type { MateGroup } from '../../screens/stats/mates/mateGroups';
import { MateResultsScreen } from '../../screens/stats/mates/MateResultsScreen';
import { RecordsScreen } from '../../screens/stats/RecordsScreen';
import { ShotDetailScreen } from '../../screens/stats/shots/ShotDetailScreen';
import { SkillEstimateScreen } from '../../screens/stats/skill/SkillEstimateScreen';
import { StatsMatchesScreen } from '../../screens/stats/StatsMatchesScreen';
import { Stack } from '../Stack';

/** A screen that is opened without a `filter` covers every match. */
export type StatsRouteParams = {
  ShotDetail: { shotType: ShotType; filter?: StatsFilter };
  MateDetail: { mateId: string; filter?: StatsFilter };
  MateResults: { group: MateGroup; filter: StatsFilter };
  Records: { filter: StatsFilter } | undefined;
  StatsMatches: { title: string; matchIds: string[] };
  SkillEstimate: undefined;
};

export const statsRoutes = (
  <>
    <Stack.Screen name="ShotDetail" component={ShotDetailScreen} />
    <Stack.Screen name="MateDetail" component={MateDetailScreen} />
    <Stack.Screen name="MateResults" component={MateResultsScreen} />
    <Stack.Screen name="Records" component={RecordsScreen} />
    <Stack.Screen name="StatsMatches" component={StatsMatchesScreen} />
    <Stack.Screen name="SkillEstimate" component={SkillEstimateScreen} />
  </>
);
