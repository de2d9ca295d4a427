import { useState, type ReactNode } from 'react';

import { Chip } from '../Chip';
import { createOptions } from '../option';
import { OptionSheet } from '../OptionSheet';
import { PERIODS, type Period } from '../../domain/statistics/period';
import { PERIOD_LABELS } from '../../format/periodLabels';

const PERIOD_OPTIONS = createOptions(PERIODS, PERIOD_LABELS);

type PeriodButtonProps = { period: Period; onChange: (period: Period) => void };

export function PeriodButton({ period, onChange }: PeriodButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={PERIOD_LABELS[period]}
        accessibilityLabel={`Period: ${PERIOD_LABELS[period]}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
