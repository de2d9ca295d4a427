import { Fragment, type ReactNode } from 'react';

import { sortNewestFirst } from '../../domain/journal/entries';
import { useTabNavigation } from '../../navigation/types';
import { useRecords } from '../../stores/StoresContext';
import { GUTTER } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Divider } from '../Divider';
import { TipCard } from '../TipCard';
import { Touchable } from '../Touchable';
import { EntryPreview } from './EntryPreview';

/** The journal entries linked to a match, or the offer to write one. */
export function MatchJournalCard({ matchId }: { matchId: string }): ReactNode {
  const navigation = useTabNavigation();
  const entries = useRecords('journalEntry').filter((entry) => entry.matchId === matchId);
  const openNewEntry = (): void => navigation.navigate('JournalEditor', { matchId });

  if (entries.length === 0) {
    return (
      <TipCard
        icon="create-outline"
        title="Write a Journal Entry"
        message="Keep your notes, tactics and key moments with this match."
        onPress={openNewEntry}
      />
    );
  }
  return (
    <Card>
      <CardHeader title="Journal">
        <Button variant="link" label="Add Entry" onPress={openNewEntry} />
      </CardHeader>
      {sortNewestFirst(entries).map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          <Touchable
            hitSlop={GUTTER}
            onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
          >
            <EntryPreview entry={entry} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
