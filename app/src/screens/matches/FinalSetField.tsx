import type { ReactNode } from 'react';

import { SegmentedField } from '../../components/form/SegmentedField';
import { createOptions } from '../../components/option';
import { FINAL_SET_FORMATS, type MatchFormat } from '../../domain/scoring/types';
import { FINAL_SET_FORMAT_LABELS } from '../../format/matchLabels';

const OPTIONS = createOptions(FINAL_SET_FORMATS, FINAL_SET_FORMAT_LABELS);

type FinalSetFieldProps = {
  format: MatchFormat;
  onChange: (format: MatchFormat) => void;
  hint?: string;
  isDisabled?: boolean;
};

export function FinalSetField({ format, onChange, ...fieldProps }: FinalSetFieldProps): ReactNode {
  return (
    <SegmentedField
      label="Third set"
      options={OPTIONS}
      value={format.finalSetFormat}
      onChange={(finalSetFormat) => onChange({ ...format, finalSetFormat })}
      {...fieldProps}
    />
  );
}
