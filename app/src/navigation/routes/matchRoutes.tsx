import { MatchDetailScreen } from '../../screens/matches/detail/MatchDetailScreen';
import { MatchEditorScreen } from '../../screens/matches/editor/MatchEditorScreen';
import { EnterResultScreen } from '../../screens/matches/result/EnterResultScreen';
import { Stack } from '../Stack';

export type MatchRouteParams = {
  MatchEditor: { matchId?: string; bookingId?: string } | undefined;
  MatchDetail: { matchId: string };
  EnterResult: { matchId: string };
};

export const matchRoutes = (
  <>
    <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
    <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
    <Stack.Screen name="EnterResult" component={EnterResultScreen} />
  </>
);
