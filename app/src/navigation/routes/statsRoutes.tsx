import type { ShotType } from '../../domain/scoring/types';
import { MateDetailScreen } from '../../screens/stats/MateDetailScreen';
import { RecordsScreen } from '../../screens/stats/RecordsScreen';
import { ShotDetailScreen } from '../../screens/stats/ShotDetailScreen';
import { SkillEstimateScreen } from '../../screens/stats/skill/SkillEstimateScreen';
import { Stack } from '../Stack';

export type StatsRouteParams = {
  ShotDetail: { shotType: ShotType };
  MateDetail: { mateId: string };
  Records: undefined;
  SkillEstimate: undefined;
};

export const statsRoutes = (
  <>
    <Stack.Screen name="ShotDetail" component={ShotDetailScreen} />
    <Stack.Screen name="MateDetail" component={MateDetailScreen} />
    <Stack.Screen name="Records" component={RecordsScreen} />
    <Stack.Screen name="SkillEstimate" component={SkillEstimateScreen} />
  </>
);
