import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCountryName, searchCountries } from '../../domain/booking/countries';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { VirtualList } from '../ScrollArea';
import { SelectionRow } from '../SelectionRow';
import { Sheet } from '../Sheet';

type CountryChoiceProps = {
  /** An ISO 3166-1 alpha-2 code, or an empty string for none. */
  value: string;
  onChange: (countryCode: string) => void;
};

/** Opens a sheet, so it cannot be used inside one. */
export function CountryField({
  errorMessage,
  ...choiceProps
}: CountryChoiceProps & { errorMessage?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label="Country"
        valueText={findCountryName(choiceProps.value)}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CountrySheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CountrySheet({
  value,
  onChange,
  onClose,
}: CountryChoiceProps & { onClose: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');

  return (
    <Sheet title="Country" onClose={onClose} isScrollable={false}>
      <View style={styles.inset}>
        <TextField
          label="Search countries"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <VirtualList
        data={searchCountries(searchText)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <SelectionRow
            role="radio"
            title={name}
            isSelected={code === value}
            onPress={() => {
              onChange(code);
              onClose();
            }}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="secondaryText">No country has that name. Check the spelling.</AppText>
        }
        style={styles.list}
        contentContainerStyle={styles.inset}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // A constant basis keeps the search field still while the number of results changes.
  list: { flexBasis: 420 },
});
