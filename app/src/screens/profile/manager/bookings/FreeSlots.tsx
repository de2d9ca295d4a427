import type { Court } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { CourtSlotsCard } from '../../../../components/booking/CourtSlotsCard';
import { EmptyState } from '../../../../components/EmptyState';
import { listOfferedSlots } from '../../../../domain/booking/slotGrid';
import type { DaySchedule } from '../../../../hooks/useManagedClub';
import { BlockSheet, type SlotWithCourtName } from './BlockSheet';

type FreeSlotsProps = { courts: Court[]; schedule: DaySchedule };

export function FreeSlots({ courts, schedule }: FreeSlotsProps): ReactNode {
  const [chosenSlot, setChosenSlot] = useState<SlotWithCourtName | null>(null);
  const slots = listOfferedSlots(schedule.slots, schedule.date);

  return (
    <>
      {slots.some(({ status }) => status === 'free') ? (
        courts.map((court) => (
          <CourtSlotsCard
            key={court.id}
            court={court}
            slots={slots}
            onSelectSlot={(slot) => setChosenSlot({ ...slot, courtName: court.name })}
          />
        ))
      ) : (
        <EmptyState
          icon="time-outline"
          title="No Free Slots"
          message="Nothing is left to block on this day. Choose another day."
        />
      )}
      {chosenSlot && <BlockSheet slot={chosenSlot} onClose={() => setChosenSlot(null)} />}
    </>
  );
}
