import type { SlotTimes } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { DateTile } from '../../../../components/booking/DateTile';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { formatSlotTimes } from '../../../../format/bookingLabels';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';

type SlotRowProps = { slot: SlotTimes & { courtName: string }; subtitle: string };

export function SlotRow({ slot, subtitle }: SlotRowProps): ReactNode {
  const { formatClockTime } = useTimeFormat();

  return (
    <RowGroup>
      <ListRow
        leading={<DateTile date={slot.localDate} />}
        title={`${formatSlotTimes(slot, formatClockTime)} · ${slot.courtName}`}
        subtitle={subtitle}
      />
    </RowGroup>
  );
}
