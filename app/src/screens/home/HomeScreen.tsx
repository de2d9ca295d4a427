import { useMemo, type ReactNode } from 'react';

import { UpNextCard } from '../../components/booking/UpNextCard';
import { EmptyState } from '../../components/EmptyState';
import { MatchCard } from '../../components/match/MatchCard';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { computeHomeFigures } from '../../domain/progress/homeFigures';
import { useToday } from '../../hooks/useClock';
import { useProgressRecords } from '../../hooks/useProgressRecords';
import { useTabNavigation } from '../../navigation/types';
import { useRecords } from '../../stores/StoresContext';
import { HomeHeader } from './HomeHeader';
import { QuickActions } from './QuickActions';
import { WeekCard } from './WeekCard';

export function HomeScreen(): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();
  const records = useProgressRecords();
  const badges = useRecords('badge');
  const figures = useMemo(
    () => computeHomeFigures(records, badges, today),
    [records, badges, today],
  );

  return (
    <Screen header={<HomeHeader streak={figures.streak} />}>
      <QuickActions />
      <UpNextCard />
      <WeekCard figures={figures} />
      <SectionHeading title="Recent Matches" />
      {figures.recentMatches.map((match) => (
        <MatchCard key={match.id} match={match} />
      ))}
      {figures.recentMatches.length === 0 && (
        <EmptyState
          icon="tennisball-outline"
          title="Log your first match"
          message="Score it live on court, or enter the result afterwards."
          action={{ label: 'Log a Match', onPress: () => navigation.navigate('MatchEditor') }}
          actionVariant="secondary"
        />
      )}
    </Screen>
  );
}
