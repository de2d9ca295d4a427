import { parseLocalDateTime } from '../../app/src/domain/calendar/clockTime';
import { addLocalDays, toLocalDate, type LocalDate } from '../../app/src/domain/calendar/localDate';
import type { ChecklistItem, GearCategory, GearItem } from '../../app/src/domain/gear/types';
import type { Reminder, Schedule } from '../../app/src/domain/reminders/types';
import type { RecordLists } from '../../app/src/storage/collections';

/** The brands are invented. */
const SAMPLE_GEAR: [GearCategory, name: string, ageDays: number | null, notes: string][] = [
  ['racket', 'Veltora Lágrima 12K', 128, '360 g, teardrop. Two overgrips.'],
  ['racket', 'Orbessa Control Soft', 790, 'The spare. Kinder to the elbow on cold days.'],
  ['shoes', 'Zancaro Clay Pro', 250, 'Size 39. The left toe is wearing thin.'],
  ['balls', 'Botiva Tour, 3 tubes', 12, ''],
  ['bag', 'Veltora Team Thermal', 430, ''],
  ['accessory', 'Agarra Dry overgrips', null, 'Change every four matches.'],
];

const CHECKLIST_ITEMS: ChecklistItem[] = [
  { id: 'sample-checklist-item', label: 'Elbow strap', order: 6, isDeleted: false },
];

function createGearItems(today: LocalDate): GearItem[] {
  return SAMPLE_GEAR.map(([category, name, ageDays, notes], index) => ({
    id: `sample-gear-${index + 1}`,
    category,
    name,
    purchasedDate: ageDays === null ? null : addLocalDays(today, -ageDays),
    notes,
  }));
}

function createReminders(today: LocalDate): Reminder[] {
  const createSingleSchedule = (dayOffset: number, clockTime: string): Schedule => ({
    repeat: 'none',
    fireAt: parseLocalDateTime(addLocalDays(today, dayOffset), clockTime).toISOString(),
  });
  const reminders = [
    { kind: 'training', repeat: 'weekly', weekday: 2, clockTime: '19:00', leadMin: 60 },
    { kind: 'recovery', repeat: 'daily', clockTime: '08:00', leadMin: 0 },
    { kind: 'tournament', ...createSingleSchedule(16, '09:30'), leadMin: 1440 },
    { kind: 'match', ...createSingleSchedule(-5, '10:30'), leadMin: 120 },
  ] as const;

  return reminders.map((reminder, index) => ({
    ...reminder,
    id: `sample-reminder-${index + 1}`,
    bookingId: null,
    matchId: null,
  }));
}

export function createPreparationRecords(
  now: Date,
): Pick<RecordLists, 'gearItem' | 'checklistItem' | 'reminder'> {
  const today = toLocalDate(now);
  return {
    gearItem: createGearItems(today),
    checklistItem: CHECKLIST_ITEMS,
    reminder: createReminders(today),
  };
}
