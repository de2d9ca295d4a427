import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRouteParams } from './routes/accountRoutes';
import type { CourtRouteParams } from './routes/courtRoutes';
import type { MatchRouteParams } from './routes/matchRoutes';
import type { PreparationRouteParams } from './routes/preparationRoutes';
import type { ProfileRouteParams } from './routes/profileRoutes';
import type { ProgressRouteParams } from './routes/progressRoutes';
import type { StatsRouteParams } from './routes/statsRoutes';

export type TabRootName = 'Home' | 'History' | 'Stats' | 'FindCourts' | 'Profile';

export type TabStackParamList = Record<TabRootName, undefined> &
  MatchRouteParams &
  StatsRouteParams &
  CourtRouteParams &
  ProgressRouteParams &
  PreparationRouteParams &
  ProfileRouteParams &
  AccountRouteParams;

export type TabParamList = Record<
  'HomeTab' | 'MatchesTab' | 'StatsTab' | 'CourtsTab' | 'ProfileTab',
  NavigatorScreenParams<TabStackParamList> | undefined
>;

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveScore: undefined;
  MatchSummary: { matchId: string };
  SignIn: undefined;
};

/** The props of a screen above the tabs. */
export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The props of a screen in a tab's stack. */
export type TabScreenProps<Name extends keyof TabStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<TabStackParamList, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParamList>, RootScreenProps<'Tabs'>>
>;

type TabNavigation = TabScreenProps<keyof TabStackParamList>['navigation'];

/** Typed navigation for a component inside a tab's stack. */
export function useTabNavigation(): TabNavigation {
  return useNavigation<TabNavigation>();
}
