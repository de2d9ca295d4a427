import type { ReactNode } from 'react';

import { MatchJournalCard } from '../../../components/journal/MatchJournalCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ShareResultButton } from '../../../components/share/ShareResultButton';
import type { TabScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../stores/StoresContext';
import { UnavailableMatchScreen } from '../UnavailableMatchScreen';
import { MatchActions } from './MatchActions';
import { MatchAnalysis } from './MatchAnalysis';
import { MatchFacts } from './MatchFacts';
import { MatchOverview } from './MatchOverview';
import { MatchPreparation } from './MatchPreparation';
import { ScoringButtons } from './ScoringButtons';

export function MatchDetailScreen({ route }: TabScreenProps<'MatchDetail'>): ReactNode {
  const match = useRecord('match', route.params.matchId);
  if (!match) return <UnavailableMatchScreen />;

  const canBeScored = match.status === 'planned' || match.status === 'live';

  return (
    <Screen
      header={
        <ScreenHeader title="Match">
          {match.status === 'completed' && <ShareResultButton match={match} />}
        </ScreenHeader>
      }
      footer={canBeScored && <ScoringButtons match={match} />}
    >
      <MatchOverview match={match} />
      {canBeScored && <MatchPreparation match={match} />}
      {match.status === 'completed' && <MatchAnalysis match={match} />}
      {!canBeScored && <MatchJournalCard matchId={match.id} />}
      <MatchFacts match={match} />
      <MatchActions match={match} />
    </Screen>
  );
}
