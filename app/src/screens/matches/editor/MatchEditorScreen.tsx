import { zodResolver } from '@hookform/resolvers/zod';
import type { Booking } from '@tanteo/contract';
import { endOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { BookingField } from '../../../components/booking/BookingField';
import { Button } from '../../../components/Button';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { Row } from '../../../components/Layout';
import { createOptions } from '../../../components/option';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import {
  createMatchFormSchema,
  createMatchFormValues,
  toMatchFormValues,
  type MatchForm,
} from '../../../domain/matches/matchForm';
import { MATCH_TYPES, type Match } from '../../../domain/matches/types';
import { MATCH_TYPE_LABELS } from '../../../format/matchLabels';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useLeaveGuard } from '../../../hooks/useUnsavedChanges';
import { useTabNavigation, type TabScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useBooking } from '../../../stores/bookings';
import { saveMatch } from '../../../stores/matchActions';
import { useRecord, useRecords, useStores } from '../../../stores/StoresContext';
import { FormErrorNotice } from '../FormErrorNotice';
import { ResultField } from '../ResultField';
import { StartTimeFields } from '../StartTimeFields';
import { UnavailableMatchScreen } from '../UnavailableMatchScreen';
import { FormatFields } from './FormatFields';
import { PlayerFields } from './PlayerFields';

const TYPE_OPTIONS = createOptions(MATCH_TYPES, MATCH_TYPE_LABELS);

export function MatchEditorScreen({ route }: TabScreenProps<'MatchEditor'>): ReactNode {
  const { matchId, bookingId } = route.params ?? {};
  const match = useRecord('match', matchId);
  const booking = useBooking(bookingId);

  if (matchId !== undefined && !match) return <UnavailableMatchScreen />;
  return <MatchEditor key={matchId ?? bookingId} match={match} booking={booking} />;
}

type MatchEditorProps = { match: Match | undefined; booking: Booking | undefined };

function MatchEditor({ match, booking }: MatchEditorProps): ReactNode {
  const navigation = useTabNavigation();
  const { clock, createId } = useServices();
  const stores = useStores();
  const mates = useRecords('mate');
  const now = useCurrentMinute();
  const status = match?.status ?? 'planned';
  const [matchId] = useState(() => match?.id ?? createId());
  const [newMatchValues] = useState(() =>
    createMatchFormValues(stores.match.getAll(), mates, booking, now),
  );
  const { control, formState, handleSubmit } = useForm({
    // Unedited fields follow the record, which Live Score or another tab can change.
    values: match ? toMatchFormValues(match, mates) : newMatchValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createMatchFormSchema(status, clock.getNow)),
  });
  const { field: startAt } = useController({ control, name: 'startAt' });
  const { field: bookingId } = useController({ control, name: 'bookingId' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: format } = useController({ control, name: 'format' });
  const { field: result } = useController({ control, name: 'result' });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  function linkBooking(chosenBooking: Booking | null): void {
    bookingId.onChange(chosenBooking?.id ?? null);
    if (chosenBooking) startAt.onChange(new Date(chosenBooking.start));
  }

  function saveForm(form: MatchForm): void {
    saveMatch(stores, matchId, form, clock.getNow());
    allowLeaving();
    if (match) navigation.popTo('MatchDetail', { matchId });
    else navigation.replace('MatchDetail', { matchId });
  }

  function saveAndEnterResult(form: MatchForm): void {
    saveForm(form);
    navigation.navigate('EnterResult', { matchId });
  }

  return (
    <Screen
      header={<ScreenHeader title={match ? 'Edit Match' : 'New Match'} />}
      footer={
        <>
          <FormErrorNotice errors={formState.errors} />
          <Row align="stretch">
            {!match && (
              <Button
                variant="secondary"
                label="Enter Result"
                onPress={handleSubmit(saveAndEnterResult)}
                style={styles.button}
              />
            )}
            <Button label="Save Match" onPress={handleSubmit(saveForm)} style={styles.button} />
          </Row>
        </>
      }
    >
      {result.value && <ResultField value={result.value} onChange={result.onChange} />}
      <PlayerFields control={control} />
      <SectionHeading title="When" />
      <StartTimeFields
        value={startAt.value}
        onChange={startAt.onChange}
        maximumDate={status === 'planned' ? undefined : endOfDay(now)}
        errorMessage={formState.errors.startAt?.message}
      />
      <BookingField bookingId={bookingId.value} onChange={linkBooking} />
      <SectionHeading title="Format" />
      <SegmentedField
        label="Type"
        options={TYPE_OPTIONS}
        value={type.value}
        onChange={type.onChange}
      />
      <FormatFields match={match} format={format.value} onChange={format.onChange} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
