import { FACILITY_NAMES } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';

import { CountryField } from '../../../../components/booking/CountryField';
import { FACILITY_ICONS } from '../../../../components/booking/facilityIcons';
import { FormTextField } from '../../../../components/form/TextField';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeading } from '../../../../components/SectionHeading';
import { SelectionRow } from '../../../../components/SelectionRow';
import { FACILITY_LABELS } from '../../../../format/bookingLabels';
import { LocationFields } from './LocationFields';
import type { ClubProfileForm } from './useClubProfileForm';

export function ClubProfileTab({ form }: { form: ClubProfileForm }): ReactNode {
  const { control } = form;
  const country = useController({ control, name: 'country' });

  return (
    <>
      <SectionHeading title="Club Profile" />
      <FormTextField control={control} name="name" label="Club name" autoCapitalize="words" />
      <FormTextField control={control} name="city" label="City" autoCapitalize="words" />
      <CountryField
        value={country.field.value}
        errorMessage={country.fieldState.error?.message}
        onChange={country.field.onChange}
      />
      <SectionHeading title="Facilities" />
      <RowGroup>
        {FACILITY_NAMES.map((facilityName) => (
          <Controller
            key={facilityName}
            control={control}
            name={`facilities.${facilityName}`}
            render={({ field: { value, onChange } }) => (
              <SelectionRow
                role="checkbox"
                icon={FACILITY_ICONS[facilityName]}
                title={FACILITY_LABELS[facilityName]}
                isSelected={value}
                onPress={() => onChange(!value)}
              />
            )}
          />
        ))}
      </RowGroup>
      <SectionHeading title="Location" />
      <LocationFields form={form} />
    </>
  );
}
