import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { PositionFailureBanner } from '../../../../components/booking/PositionFailureBanner';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/form/TextField';
import { Column, Row } from '../../../../components/Layout';
import type { PositionFailure } from '../../../../domain/booking/types';
import { toCoordinateText } from '../../../../domain/manager/clubProfileForm';
import { useServices } from '../../../../services/ServicesContext';
import { GUTTER } from '../../../../theme/tokens';
import type { ClubProfileForm } from './useClubProfileForm';

/** The numeric keypad of iOS has no minus sign. */
const COORDINATE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const COORDINATE_FIELDS = [
  { name: 'lat', label: 'Latitude' },
  { name: 'lon', label: 'Longitude' },
] as const;

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function LocationFields({
  form: { control, setValue },
}: {
  form: ClubProfileForm;
}): ReactNode {
  const { location } = useServices();
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  async function copyPhonePosition(): Promise<void> {
    setFailure(null);
    if ((await location.requestPermission()) !== 'granted') return setFailure('denied');
    const position = await location.getPosition();
    if (!position) return setFailure('unavailable');
    setValue('lat', toCoordinateText(position.lat), USER_EDIT);
    setValue('lon', toCoordinateText(position.lon), USER_EDIT);
  }

  function copyPhoneTimeZone(): void {
    setValue('timeZone', new Intl.DateTimeFormat().resolvedOptions().timeZone, USER_EDIT);
  }

  return (
    <>
      <Row align="flex-start" gap={GUTTER}>
        {COORDINATE_FIELDS.map((field) => (
          <Column key={field.name} fill>
            <FormTextField
              {...field}
              control={control}
              keyboardType={COORDINATE_KEYBOARD_TYPE}
              autoCorrect={false}
            />
          </Column>
        ))}
      </Row>
      <Button
        variant="secondary"
        icon="locate"
        label="Use This Phone's Position"
        onPress={copyPhonePosition}
      />
      {failure && <PositionFailureBanner failure={failure} alternative="type the position" />}
      <FormTextField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Opening hours and slots are in this time zone."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        icon="globe-outline"
        label="Use This Phone's Time Zone"
        onPress={copyPhoneTimeZone}
      />
    </>
  );
}
