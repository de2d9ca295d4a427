import type { Court, Slot } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';

import { CourtSlotsCard } from '../../../../components/booking/CourtSlotsCard';
import { EmptyState } from '../../../../components/EmptyState';
import { BlockSheet, type CourtSlot } from './BlockSheet';

export function FreeSlots({ courts, slots }: { courts: Court[]; slots: Slot[] }): ReactNode {
  const [chosenSlot, setChosenSlot] = useState<CourtSlot | null>(null);
  const offeredSlots = slots.filter(({ status }) => status !== 'unavailable');

  return (
    <>
      {slots.some(({ status }) => status === 'free') ? (
        courts.map((court) => (
          <CourtSlotsCard
            key={court.id}
            court={court}
            slots={offeredSlots}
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
