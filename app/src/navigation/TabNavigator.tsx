import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { LiveMatchBar } from '../components/match/LiveMatchBar';
import { BadgeAnnouncer } from '../components/progress/BadgeAnnouncer';
import { FindCourtsScreen } from '../screens/courts/FindCourtsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HistoryScreen } from '../screens/matches/HistoryScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { useTheme } from '../theme/ThemeContext';
import { textVariants } from '../theme/tokens';
import { createTabStack } from './createTabStack';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { label: 'Home', icon: 'home', TabStack: createTabStack('Home', HomeScreen) },
  { label: 'Matches', icon: 'tennisball', TabStack: createTabStack('History', HistoryScreen) },
  { label: 'Stats', icon: 'stats-chart', TabStack: createTabStack('Stats', StatsScreen) },
  { label: 'Courts', icon: 'location', TabStack: createTabStack('FindCourts', FindCourtsScreen) },
  { label: 'Profile', icon: 'person', TabStack: createTabStack('Profile', ProfileScreen) },
] as const;

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <LiveMatchBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { ...textVariants.footnote, fontFamily: 'System' },
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ label, icon, TabStack }) => (
          <Tab.Screen
            key={label}
            name={`${label}Tab`}
            component={TabStack}
            options={{
              title: label,
              tabBarAccessibilityLabel: `${label} tab`,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'accent' : 'secondaryText'}
                />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      <BadgeAnnouncer />
    </>
  );
}
