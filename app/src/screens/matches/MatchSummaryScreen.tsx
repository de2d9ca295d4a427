import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MatchRewards } from '../../components/progress/MatchRewards';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShareResultButton } from '../../components/share/ShareResultButton';
import { NewRecordsCard } from '../../components/stats/NewRecordsCard';
import type { RootScreenProps } from '../../navigation/types';
import { useRecord } from '../../stores/StoresContext';
import { ResultHero } from './ResultHero';
import { UnavailableMatchScreen } from './UnavailableMatchScreen';

export function MatchSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'MatchSummary'>): ReactNode {
  const { matchId } = route.params;
  const match = useRecord('match', matchId);
  if (match?.status !== 'completed') return <UnavailableMatchScreen />;

  const closeSummary = (): void => navigation.goBack();

  function openInMatchesTab(screen: 'MatchDetail' | 'JournalEditor'): void {
    navigation.popTo('Tabs', {
      screen: 'MatchesTab',
      params: { screen, params: { matchId }, initial: false },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Match Summary"
          leading={<IconButton icon="close" label="Close Summary" onPress={closeSummary} />}
        >
          <ShareResultButton match={match} />
        </ScreenHeader>
      }
      footer={<Button label="Done" onPress={closeSummary} />}
    >
      <ResultHero match={match} />
      <NewRecordsCard matchId={matchId} />
      <MatchRewards matchId={matchId} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          title="Write a Journal Entry"
          subtitle="Note what worked"
          onPress={() => openInMatchesTab('JournalEditor')}
        />
        <ListRow
          icon="analytics-outline"
          title="See Match Details"
          onPress={() => openInMatchesTab('MatchDetail')}
        />
      </RowGroup>
    </Screen>
  );
}
