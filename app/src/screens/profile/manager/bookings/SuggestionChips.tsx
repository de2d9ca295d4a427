import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../../../components/Chip';

type SuggestionChipsProps = { suggestions: string[]; onSelect: (text: string) => void };

export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactNode {
  return (
    <ChipRow>
      {suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}
