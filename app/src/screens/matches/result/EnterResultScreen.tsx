import { zodResolver } from '@hookform/resolvers/zod';
import { endOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { isResultOnly, type EnteredResult } from '../../../domain/matches/matchEditing';
import {
  createResultFormSchema,
  getUndecidedResult,
  toResultFormValues,
} from '../../../domain/matches/resultForm';
import type { Match } from '../../../domain/matches/types';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useTabNavigation, type TabScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { saveResult } from '../../../stores/matchActions';
import { useRecord, useStores } from '../../../stores/StoresContext';
import { FormErrorNotice } from '../FormErrorNotice';
import { ResultField } from '../ResultField';
import { StartTimeFields } from '../StartTimeFields';
import { UnavailableMatchScreen } from '../UnavailableMatchScreen';
import { SetScoresCard } from './SetScoresCard';

export function EnterResultScreen({ route }: TabScreenProps<'EnterResult'>): ReactNode {
  const match = useRecord('match', route.params.matchId);

  if (!match) return <UnavailableMatchScreen />;
  if (match.status !== 'planned' && !isResultOnly(match)) {
    return (
      <UnavailableMatchScreen
        title="Scored Point by Point"
        message="The sets of this match come from its points, so they cannot be typed in."
      />
    );
  }
  return <ResultEditor key={match.id} match={match} />;
}

function ResultEditor({ match }: { match: Match }): ReactNode {
  const navigation = useTabNavigation();
  const { clock } = useServices();
  const stores = useStores();
  const now = useCurrentMinute();
  const [openedAt] = useState(now);
  const isFirstEntry = match.status === 'planned';
  const { control, formState, handleSubmit } = useForm({
    // Unedited fields follow the record, which another tab can change.
    values: toResultFormValues(match, openedAt),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(createResultFormSchema(clock.getNow)),
  });
  const { field: startAt } = useController({ control, name: 'startAt' });
  const { field: format } = useController({ control, name: 'format', rules: { deps: 'sets' } });
  const { field: sets } = useController({ control, name: 'sets' });
  const { field: chosenResult } = useController({ control, name: 'chosenResult' });
  const undecidedResult = useWatch({ control, compute: getUndecidedResult });
  const closeEditor = useCloseEditor(formState.isDirty);

  function saveForm(enteredResult: EnteredResult): void {
    saveResult(stores, match, enteredResult);
    Keyboard.dismiss();
    closeEditor();
    if (isFirstEntry) navigation.navigate('MatchSummary', { matchId: match.id });
  }

  return (
    <Screen
      header={<ScreenHeader title={isFirstEntry ? 'Enter Result' : 'Edit Result'} />}
      footer={
        <>
          <FormErrorNotice errors={formState.errors} />
          <Button label="Save Result" onPress={handleSubmit(saveForm)} />
        </>
      }
    >
      <SetScoresCard
        match={match}
        format={format.value}
        sets={sets.value}
        getErrorMessage={(setIndex) => formState.errors.sets?.[setIndex]?.message}
        onChange={sets.onChange}
        onFormatChange={format.onChange}
      />
      {undecidedResult && <ResultField value={undecidedResult} onChange={chosenResult.onChange} />}
      <SectionHeading title="Played" />
      <StartTimeFields
        value={startAt.value}
        onChange={startAt.onChange}
        maximumDate={endOfDay(now)}
        errorMessage={formState.errors.startAt?.message}
      />
    </Screen>
  );
}
