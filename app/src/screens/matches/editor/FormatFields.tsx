import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SegmentedField } from '../../../components/form/SegmentedField';
import { createOptions } from '../../../components/option';
import type { FormatLock } from '../../../domain/matches/formatLock';
import type { Match } from '../../../domain/matches/types';
import {
  DEUCE_RULES,
  type DeuceRule,
  type FinalSetFormat,
  type MatchFormat,
} from '../../../domain/scoring/types';
import { DEUCE_RULE_LABELS } from '../../../format/matchLabels';
import { readFormatLock } from '../../../stores/matchActions';
import { useStores } from '../../../stores/StoresContext';
import { FinalSetField } from '../FinalSetField';

const DEUCE_RULE_OPTIONS = createOptions(DEUCE_RULES, DEUCE_RULE_LABELS);

const DEUCE_RULE_HINTS: Record<DeuceRule, string> = {
  advantage: 'A team needs two points in a row to win the game.',
  goldenPoint: 'The next point wins the game.',
  starPoint: 'Two advantages are played, then one point wins the game.',
};

const FINAL_SET_HINTS: Record<FinalSetFormat, string> = {
  full: 'Best of 3 sets, each with a tie-break at 6–6.',
  superTieBreak: 'At one set all, a tie-break to 10 points decides the match.',
};

const LOCK_REASONS: Partial<Record<FormatLock, string>> = {
  finalSet: 'This set has a score. To change how it was played, edit the result.',
  all: 'The format is locked once scoring has begun.',
};

type FormatFieldsProps = {
  /** `undefined` for a new match. */
  match: Match | undefined;
  format: MatchFormat;
  onChange: (format: MatchFormat) => void;
};

export function FormatFields({ match, format, onChange }: FormatFieldsProps): ReactNode {
  const stores = useStores();
  const lock = useStore(stores.liveMatch, () => (match ? readFormatLock(stores, match) : 'none'));

  return (
    <>
      <SegmentedField
        label="At 40–40"
        hint={DEUCE_RULE_HINTS[format.deuceRule]}
        options={DEUCE_RULE_OPTIONS}
        value={format.deuceRule}
        isDisabled={lock === 'all'}
        onChange={(deuceRule) => onChange({ ...format, deuceRule })}
      />
      <FinalSetField
        format={format}
        onChange={onChange}
        hint={LOCK_REASONS[lock] ?? FINAL_SET_HINTS[format.finalSetFormat]}
        isDisabled={lock !== 'none'}
      />
    </>
  );
}
