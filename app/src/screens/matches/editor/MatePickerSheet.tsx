import { nameSchema } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { SearchSheet } from '../../../components/SearchSheet';
import { SelectionRow } from '../../../components/SelectionRow';
import { findMateByName, listActiveMates, searchMates } from '../../../domain/players/mates';
import type { Mate } from '../../../domain/players/types';
import { useGuardedClose } from '../../../hooks/useUnsavedChanges';
import { useServices } from '../../../services/ServicesContext';

type MatePickerSheetProps = {
  title: string;
  mates: readonly Mate[];
  selectedMate: Mate | null;
  isOptional: boolean;
  /** Returns the role that a mate already has in this match. */
  getRoleLabel: (mateId: string) => string | undefined;
  /** A new name arrives as a mate that is not stored yet. */
  onSelect: (mate: Mate | null) => void;
  onClose: () => void;
};

export function MatePickerSheet(props: MatePickerSheetProps): ReactNode {
  const { title, mates, selectedMate, isOptional, getRoleLabel, onSelect, onClose } = props;
  const { createId } = useServices();
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  const parsedName = nameSchema.safeParse(text);
  const activeMates = listActiveMates(mates);
  const listedMates = searchMates(activeMates, text);
  const namedMate = findMateByName(mates, text);
  // Return then only closes the keyboard, so that a search for "An" adds no mate called An.
  const isPartialName = !namedMate && listedMates.length > 0;
  const handleClose = useGuardedClose(!isBlank && listedMates.length === 0, onClose);

  function selectTypedName(): void {
    if (!parsedName.success) return;
    const name = parsedName.data;
    onSelect(namedMate ?? { id: createId(), name, level: null, note: '', isDeleted: false });
  }

  return (
    <SearchSheet
      title={title}
      onClose={handleClose}
      footer={
        isOptional &&
        isBlank &&
        selectedMate && (
          <Button variant="neutral" label={`Remove ${title}`} onPress={() => onSelect(null)} />
        )
      }
      searchField={{
        label: 'Name',
        placeholder: activeMates.length > 0 ? 'Search, or type a new name' : 'Type a name',
        errorMessage: isBlank ? undefined : parsedName.error?.issues[0]?.message,
        value: text,
        onChangeText: setText,
        onSubmitEditing: isPartialName ? undefined : selectTypedName,
        autoFocus: activeMates.every((mate) => getRoleLabel(mate.id) !== undefined),
        autoCapitalize: 'words',
        returnKeyType: 'done',
      }}
      data={listedMates}
      keyExtractor={(mate) => mate.id}
      renderItem={({ item: mate }) => (
        <SelectionRow
          role="radio"
          title={mate.name}
          subtitle={getRoleLabel(mate.id)}
          leading={<Avatar name={mate.name} size={36} />}
          isSelected={mate.id === selectedMate?.id}
          onPress={() => onSelect(mate)}
        />
      )}
      ListFooterComponent={
        parsedName.success && !namedMate ? (
          <ListRow
            icon="person-add"
            title={`Add ${parsedName.data}`}
            subtitle="New mate"
            onPress={selectTypedName}
          />
        ) : null
      }
    />
  );
}
