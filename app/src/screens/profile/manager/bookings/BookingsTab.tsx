import { SLOT_GRID_DAY_COUNT, type ClubBooking, type ManagedClub } from '@tanteo/contract';
import { useState, type ReactElement, type ReactNode } from 'react';

import { DayStrip } from '../../../../components/booking/DayStrip';
import { EmptyState } from '../../../../components/EmptyState';
import { Column } from '../../../../components/Layout';
import type { Option } from '../../../../components/option';
import { VirtualList } from '../../../../components/ScrollArea';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { addLocalDays, type LocalDate } from '../../../../domain/calendar/localDate';
import { listDayBookings } from '../../../../domain/manager/dayBookings';
import { useDaySchedule } from '../../../../hooks/useManagedClub';
import { usePressGuard } from '../../../../hooks/usePressGuard';
import { GUTTER } from '../../../../theme/tokens';
import type { ConsoleTab } from '../consoleTabs';
import { QueryFallback } from '../QueryFallback';
import { StaleDataBanner } from '../StaleDataBanner';
import { CancelBookingSheet } from './CancelBookingSheet';
import { ClubBookingCard } from './ClubBookingCard';
import { FreeSlots } from './FreeSlots';
import { OccupancyCard } from './OccupancyCard';
import { SetupGuide } from './SetupGuide';
import { UnblockSheet } from './UnblockSheet';
import { usePolling } from './usePolling';

/** Whole pages of the day strip, so that one of its pages starts today. */
const HISTORY_DAY_COUNT = 52 * SLOT_GRID_DAY_COUNT;

/** The console often stays open at the desk while players book. */
const SCHEDULE_REFETCH_INTERVAL_MS = 60_000;

type DayView = 'bookings' | 'freeSlots';

const DAY_VIEWS: Option<DayView>[] = [
  { value: 'bookings', label: 'Schedule' },
  { value: 'freeSlots', label: 'Block a Slot' },
];

type BookingsTabProps = { club: ManagedClub; onOpenTab: (tab: ConsoleTab) => void };

export function BookingsTab({ club, onOpenTab }: BookingsTabProps): ReactNode {
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [view, setView] = useState<DayView>('bookings');
  const [openBooking, setOpenBooking] = useState<ClubBooking | null>(null);
  // The club's current day gives the strip its range, also while another day loads or fails.
  const currentDay = useDaySchedule(club.id).data;
  const scheduleQuery = useDaySchedule(club.id, chosenDate);
  const schedule = scheduleQuery.data;
  usePolling(scheduleQuery.refetch, SCHEDULE_REFETCH_INTERVAL_MS);
  const refresh = usePressGuard(scheduleQuery.refetch);
  const BookingSheet = openBooking?.kind === 'block' ? UnblockSheet : CancelBookingSheet;

  const header = (
    <Column gap={GUTTER}>
      <StaleDataBanner query={scheduleQuery} />
      {club.slotTemplates.length === 0 && <SetupGuide club={club} onOpenTab={onOpenTab} />}
      {currentDay && (
        <DayStrip
          firstDate={addLocalDays(currentDay.today, -HISTORY_DAY_COUNT)}
          lastDate={currentDay.lastBookableDate}
          value={chosenDate ?? currentDay.today}
          onChange={(date) => setChosenDate(date === currentDay.today ? undefined : date)}
        />
      )}
      {schedule && schedule.slots.length > 0 && (
        <>
          <OccupancyCard courts={club.courts} schedule={schedule} />
          <SegmentedControl label="View" options={DAY_VIEWS} value={view} onChange={setView} />
        </>
      )}
    </Column>
  );
  const showsFreeSlots = view === 'freeSlots' && schedule?.slots.length !== 0;

  function renderWithoutBookings(): ReactElement {
    if (!schedule) {
      return (
        <QueryFallback
          query={scheduleQuery}
          loadingLabel="Loading bookings"
          errorTitle="Bookings Not Loaded"
        />
      );
    }
    if (showsFreeSlots) return <FreeSlots courts={club.courts} schedule={schedule} />;
    return (
      <EmptyState
        icon="calendar-outline"
        title="No Bookings on This Day"
        message="Bookings appear here with the player's email, beside the slots that you block."
      />
    );
  }

  return (
    <>
      <VirtualList
        data={schedule && !showsFreeSlots ? listDayBookings(schedule.bookings) : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ClubBookingCard booking={item} onRelease={() => setOpenBooking(item)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderWithoutBookings()}
        refreshing={refresh.isPending}
        onRefresh={refresh.handlePress}
      />
      {openBooking && <BookingSheet booking={openBooking} onClose={() => setOpenBooking(null)} />}
    </>
  );
}
