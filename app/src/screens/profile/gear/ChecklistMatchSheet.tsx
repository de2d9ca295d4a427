import type { ReactNode } from 'react';

import { RowGroup } from '../../../components/RowGroup';
import { SelectionRow } from '../../../components/SelectionRow';
import { Sheet } from '../../../components/Sheet';
import type { Match } from '../../../domain/matches/types';
import { useMatchLabel } from './useMatchLabel';

type ChecklistMatchSheetProps = {
  matches: readonly Match[];
  selectedMatchId: string | undefined;
  onSelect: (matchId: string) => void;
  onClose: () => void;
};

export function ChecklistMatchSheet({
  matches,
  selectedMatchId,
  onSelect,
  onClose,
}: ChecklistMatchSheetProps): ReactNode {
  return (
    <Sheet title="Choose a Match" onClose={onClose}>
      <RowGroup>
        {matches.map((match) => (
          <MatchOption
            key={match.id}
            match={match}
            isSelected={match.id === selectedMatchId}
            onPress={() => onSelect(match.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

type MatchOptionProps = { match: Match; isSelected: boolean; onPress: () => void };

function MatchOption({ match, ...rowProps }: MatchOptionProps): ReactNode {
  const label = useMatchLabel(match);
  return <SelectionRow role="radio" {...label} {...rowProps} />;
}
