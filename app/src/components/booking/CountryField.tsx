import { useState, type ReactNode } from 'react';

import { findCountryName, searchCountries } from '../../domain/booking/countries';
import { AppText } from '../AppText';
import { PickerField } from '../form/PickerField';
import { SearchSheet } from '../SearchSheet';
import { SelectionRow } from '../SelectionRow';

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
    <SearchSheet
      title="Country"
      onClose={onClose}
      searchField={{ label: 'Search countries', value: searchText, onChangeText: setSearchText }}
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
      ListEmptyComponent={
        <AppText color="secondaryText">No country has that name. Check the spelling.</AppText>
      }
    />
  );
}
