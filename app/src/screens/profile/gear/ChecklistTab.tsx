import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { ScrollArea } from '../../../components/ScrollArea';
import { listChecklistMatches, selectChecklistMatch } from '../../../domain/gear/checklist';
import { useMatchHistory } from '../../../hooks/useMatchHistory';
import { useTabNavigation } from '../../../navigation/types';
import { useChecklistItems } from '../../../stores/checklist';
import { ChecklistMatchSheet } from './ChecklistMatchSheet';
import { MatchChecklist } from './MatchChecklist';

type ChecklistTabProps = { matchId: string | undefined; onSelectMatch: (matchId: string) => void };

export function ChecklistTab({ matchId, onSelectMatch }: ChecklistTabProps): ReactNode {
  const navigation = useTabNavigation();
  const allMatches = useMatchHistory();
  const matches = useMemo(() => listChecklistMatches(allMatches), [allMatches]);
  const match = selectChecklistMatch(matches, matchId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ScrollArea>
      {match ? (
        <MatchChecklist
          match={match}
          onChangeMatch={matches.length > 1 ? () => setIsSheetOpen(true) : undefined}
        />
      ) : (
        <ChecklistWithoutMatch />
      )}
      <Button
        variant="secondary"
        icon="create-outline"
        label="Edit Checklist"
        onPress={() => navigation.navigate('ChecklistEditor')}
      />
      {isSheetOpen && (
        <ChecklistMatchSheet
          matches={matches}
          selectedMatchId={match?.id}
          onSelect={(selectedMatchId) => {
            onSelectMatch(selectedMatchId);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScrollArea>
  );
}

function ChecklistWithoutMatch(): ReactNode {
  const navigation = useTabNavigation();
  const items = useChecklistItems();

  return (
    <>
      <Card>
        <EmptyState
          icon="checkbox-outline"
          title="No Match to Pack For"
          message="Plan a match to tick off your list. Each match starts unticked."
          action={{ label: 'New Match', onPress: () => navigation.navigate('MatchEditor') }}
        />
      </Card>
      {items.length > 0 && (
        <Card>
          <CardHeader title="Your Checklist" />
          <Row wrap>
            {items.map(({ id, label }) => (
              <Pill key={id} label={label} />
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}
