import { zodResolver } from '@hookform/resolvers/zod';
import { postalLocationSchema, type PostalLocation } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { CountryField } from '../../../components/booking/CountryField';
import { PositionFailureBanner } from '../../../components/booking/PositionFailureBanner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import type { PositionFailure } from '../../../domain/booking/types';
import type { ClubSearch } from '../../../hooks/useClubSearch';
import type { SearchLocation } from '../../../hooks/useSearchLocation';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';

const formSchema = postalLocationSchema.extend({ country: z.string().min(1, 'Choose a country') });

function getErrorFieldName(error: unknown): keyof PostalLocation | 'root' {
  if (hasErrorCode(error, 'unknown_postal_code')) return 'postal';
  return hasErrorCode(error, 'unsupported_country') ? 'country' : 'root';
}

type LocationFormProps = {
  header: ReactNode;
  location: SearchLocation;
  search: ClubSearch;
  onClose: () => void;
};

/** Takes the whole of Find Courts rather than a sheet, because its country field opens one. */
export function LocationForm({ header, location, search, onClose }: LocationFormProps): ReactNode {
  const { system } = useServices();
  const [positionFailure, setPositionFailure] = useState<PositionFailure | null>(null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: location.postalLocation ?? {
      postal: '',
      country: system.getRegionalSettings().countryCode ?? '',
    },
  });
  const failureMessage = formState.errors.root?.message;

  const submitForm = handleSubmit((postalLocation) =>
    search.searchPostalLocation(postalLocation).then(onClose, (error: unknown) => {
      setError(getErrorFieldName(error), { message: getErrorMessage(error) });
    }),
  );

  async function switchToPosition(): Promise<void> {
    const failure = await location.switchToPosition();
    setPositionFailure(failure);
    if (failure === null) onClose();
  }

  const footer = (
    <>
      {failureMessage !== undefined && <Banner tone="danger" message={failureMessage} />}
      <Button label="Find Clubs" onPress={submitForm} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card style={{ paddingTop: spacing.sm }}>
        <ListRow
          icon="location"
          title="Where Do You Play?"
          subtitle="Enter a postal code to see the nearest clubs."
          trailing={
            !search.needsLocation && (
              <IconButton icon="close" label="Cancel" color="secondaryText" onPress={onClose} />
            )
          }
        />
        <FormTextField
          control={control}
          name="postal"
          label="Postal code"
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
        <Controller
          control={control}
          name="country"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <CountryField value={value} onChange={onChange} errorMessage={error?.message} />
          )}
        />
      </Card>
      {positionFailure && (
        <PositionFailureBanner failure={positionFailure} alternative="enter a postal code" />
      )}
      <Button
        variant="secondary"
        icon="navigate-outline"
        label="Use My Location"
        onPress={switchToPosition}
      />
    </Screen>
  );
}
