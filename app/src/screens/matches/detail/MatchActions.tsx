import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { isResultOnly } from '../../../domain/matches/matchEditing';
import type { Match } from '../../../domain/matches/types';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useTabNavigation } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { deleteMatch } from '../../../stores/matchActions';
import { useStores } from '../../../stores/StoresContext';

const DELETION_MESSAGES: Record<Match['status'], string> = {
  planned: 'Its reminder and checklist ticks are deleted too. A court booking is not cancelled.',
  live: 'Scoring stops, and its points and shot tags are deleted for good.',
  completed:
    'Its score, points and shot tags are deleted for good, and leave your statistics, XP and streak. Journal entries stay.',
  abandoned: 'Its score, points and shot tags are deleted for good. Journal entries stay.',
};

export function MatchActions({ match }: { match: Match }): ReactNode {
  const navigation = useTabNavigation();
  const stores = useStores();
  const { dialogs } = useServices();
  const deletion = usePressGuard(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete This Match?',
      message: DELETION_MESSAGES[match.status],
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteMatch(stores, match.id);
  });

  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        title="Edit Match"
        onPress={() => navigation.navigate('MatchEditor', { matchId: match.id })}
      />
      {isResultOnly(match) && (
        <ListRow
          icon="keypad-outline"
          title="Edit Result"
          onPress={() => navigation.navigate('EnterResult', { matchId: match.id })}
        />
      )}
      <ListRow
        icon="trash-outline"
        title="Delete Match"
        isDestructive
        onPress={deletion.handlePress}
      />
    </RowGroup>
  );
}
