import type { ReactNode } from 'react';

import { SegmentedField } from '../../components/form/SegmentedField';
import { createOptions } from '../../components/option';
import { MATCH_RESULTS, type MatchResult } from '../../domain/matches/types';

const RESULT_OPTIONS = createOptions(MATCH_RESULTS, {
  win: 'Win',
  loss: 'Loss',
  none: 'No Result',
});

type ResultFieldProps = { value: MatchResult; onChange: (result: MatchResult) => void };

/** Asks how a match counts when it stopped before either team had won two sets. */
export function ResultField(props: ResultFieldProps): ReactNode {
  return (
    <SegmentedField
      label="Count this match as"
      hint="No Result earns the match XP and the streak day, and stays out of your win rate."
      options={RESULT_OPTIONS}
      {...props}
    />
  );
}
