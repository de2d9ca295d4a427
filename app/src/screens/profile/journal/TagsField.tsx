import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { includesTag, joinTags, listUsedTags, parseTags } from '../../../domain/journal/tags';
import { useRecords } from '../../../stores/StoresContext';
import { spacing } from '../../../theme/tokens';
import type { EntryControl } from './useEntryEditor';

const SUGGESTION_COUNT = 6;

export function TagsField({ control }: { control: EntryControl }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'tags' });
  const entries = useRecords('journalEntry');
  const usedTags = useMemo(() => listUsedTags(entries), [entries]);
  const enteredTags = parseTags(value);
  const suggestedTags = usedTags
    .filter((tag) => !includesTag(enteredTags, tag))
    .slice(0, SUGGESTION_COUNT);

  return (
    <Column gap={spacing.xs}>
      <TextField
        ref={ref}
        label="Tags"
        placeholder="bandeja, net play"
        hint="Separate tags with commas."
        errorMessage={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestedTags.length > 0 && (
        <ChipRow>
          {suggestedTags.map((tag) => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              accessibilityLabel={`Add tag ${tag}`}
              onPress={() => onChange(joinTags([...enteredTags, tag]))}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
