import { isEqual } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useInitialValue } from '../../../hooks/useInitialValue';
import type { TabScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { DeleteButton } from '../DeleteButton';
import { MatchLinkField } from './MatchLinkField';
import { TagsField } from './TagsField';
import { useEntryEditor } from './useEntryEditor';

export function JournalEditorScreen({
  navigation,
  route,
}: TabScreenProps<'JournalEditor'>): ReactNode {
  const initialParams = useInitialValue(route.params);
  const { entryId, matchId = null } = initialParams ?? {};
  const { control, saveEntry, deleteEntry } = useEntryEditor(entryId, matchId);
  const isNewEntry = entryId === undefined;

  // Navigating here from Match Summary reuses an editor that was left open. The new entry gets a
  // screen of its own, so that it cannot overwrite this one.
  useEffect(() => {
    if (!isEqual(route.params, initialParams)) navigation.push('JournalEditor', route.params);
  }, [navigation, route.params, initialParams]);

  return (
    <Screen
      header={
        <ScreenHeader title={isNewEntry ? 'New Entry' : 'Edit Entry'}>
          {!isNewEntry && <DeleteButton label="Delete Entry" onPress={deleteEntry} />}
        </ScreenHeader>
      }
      footer={<Button label="Save Entry" onPress={saveEntry} />}
    >
      <Column gap={spacing.md}>
        <Controller
          control={control}
          name="matchId"
          render={({ field }) => <MatchLinkField matchId={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="The day in a few words"
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="How did it go, and how did you feel?"
          multiline
        />
        <FormTextField
          control={control}
          name="tactics"
          label="Tactics"
          placeholder="What worked, and what will you try next?"
          multiline
        />
        <FormTextField
          control={control}
          name="keyMoments"
          label="Key moments"
          placeholder="The points that turned the match"
          multiline
        />
        <TagsField control={control} />
      </Column>
    </Screen>
  );
}
