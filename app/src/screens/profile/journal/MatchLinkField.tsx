import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { PickerField } from '../../../components/form/PickerField';
import { Row } from '../../../components/Layout';
import { MatchCard } from '../../../components/match/MatchCard';
import { useRecord } from '../../../stores/StoresContext';
import { MatchPickerSheet } from './MatchPickerSheet';

const LABEL = 'Linked match';

type MatchLinkFieldProps = { matchId: string | null; onChange: (matchId: string | null) => void };

export function MatchLinkField({ matchId, onChange }: MatchLinkFieldProps): ReactNode {
  const match = useRecord('match', matchId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <>
      {match ? (
        <Field label={LABEL}>
          <MatchCard match={match} />
          <Row justify="space-between">
            <Button variant="link" label="Change Match" onPress={openPicker} />
            <Button variant="link" label="Remove Link" onPress={() => onChange(null)} />
          </Row>
        </Field>
      ) : (
        <PickerField label={LABEL} valueText={undefined} placeholder="None" onPress={openPicker} />
      )}
      {isPickerOpen && (
        <MatchPickerSheet
          selectedMatchId={matchId}
          onSelect={(selectedMatchId) => {
            onChange(selectedMatchId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
