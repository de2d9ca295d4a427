import type { ReactNode } from 'react';

import { SegmentedField } from '../../components/form/SegmentedField';
import { createOptions } from '../../components/option';
import {
  FINAL_SET_FORMATS,
  type FinalSetFormat,
  type MatchFormat,
} from '../../domain/scoring/types';
import { FINAL_SET_FORMAT_LABELS } from '../../format/matchLabels';

const OPTIONS = createOptions(FINAL_SET_FORMATS, FINAL_SET_FORMAT_LABELS);

const HINTS: Record<FinalSetFormat, string> = {
  full: 'Best of 3 sets, each with a tie-break at 6–6.',
  superTieBreak: 'At one set all, a tie-break to 10 points decides the match.',
};

type FinalSetFieldProps = {
  format: MatchFormat;
  onChange: (format: MatchFormat) => void;
  /** Disables the field and says why. */
  lockReason?: string;
};

export function FinalSetField({ format, onChange, lockReason }: FinalSetFieldProps): ReactNode {
  return (
    <SegmentedField
      label="Third set"
      hint={lockReason ?? HINTS[format.finalSetFormat]}
      options={OPTIONS}
      value={format.finalSetFormat}
      isDisabled={lockReason !== undefined}
      onChange={(finalSetFormat) => onChange({ ...format, finalSetFormat })}
    />
  );
}
