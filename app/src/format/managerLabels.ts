import type { ClubBooking, Court } from '@tanteo/contract';

import { WEEKDAYS } from '../domain/calendar/localDate';
import type { TemplateGroup } from '../domain/manager/templateGroups';
import { formatClubCancellation } from './bookingLabels';
import { formatWeekday } from './dates';
import { formatQuantity } from './numbers';

const MIN_RANGE_LENGTH = 3;
const NUMBERED_COURT_NAME = /^Court ([1-9]\d?)$/;

/** Lists `values` in ascending order, and shortens consecutive ones: `1–3, 5, 6`. */
function formatRanges(values: number[], formatValue: (value: number) => string): string {
  const runs: number[][] = [];
  for (const value of [...values].sort((first, second) => first - second)) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === value - 1) lastRun.push(value);
    else runs.push([value]);
  }
  return runs
    .map((run) => run.map(formatValue))
    .flatMap((labels) =>
      labels.length < MIN_RANGE_LENGTH ? labels : `${labels[0]}–${labels.at(-1)}`,
    )
    .join(', ');
}

/** `Every day`, `Mon–Fri` or `Wed, Sat, Sun`. */
function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  const isoWeekdays = weekdays.map((weekday) => WEEKDAYS.indexOf(weekday) + 1);
  return formatRanges(isoWeekdays, formatWeekday);
}

/** `All courts`, `Courts 1–4, 6` or the courts' own names. */
function formatCourtNames(courtIds: string[], courts: Court[]): string {
  const names = courts.filter(({ id }) => courtIds.includes(id)).map(({ name }) => name);
  if (names.length > 1 && names.length === courts.length) return 'All courts';

  const courtNumbers = names.map((name) => Number(NUMBERED_COURT_NAME.exec(name)?.[1]));
  return names.length > 1 && courtNumbers.every(Number.isInteger)
    ? `Courts ${formatRanges(courtNumbers, String)}`
    : names.join(', ');
}

/** `Mon–Fri · 09:00–22:30` and `90 min · Courts 1–4`. */
export function formatTemplateGroup(
  { weekdays, open, close, lengthMin, courtIds }: TemplateGroup,
  courts: Court[],
  formatClockTime: (clockTime: string) => string,
): { title: string; subtitle: string } {
  return {
    title: `${formatWeekdays(weekdays)} · ${formatClockTime(open)}–${formatClockTime(close)}`,
    subtitle: `${lengthMin} min · ${formatCourtNames(courtIds, courts)}`,
  };
}

/** The player's email, or a block's note. */
export function formatBookingHolder({ kind, playerEmail, note }: ClubBooking): string {
  if (kind === 'player') return playerEmail ?? 'Deleted account';
  return note === null ? 'Blocked' : `Blocked: ${note}`;
}

export function formatCancellation({ cancelledBy, cancellationReason }: ClubBooking): string {
  return cancelledBy === 'club'
    ? formatClubCancellation(cancellationReason)
    : 'Cancelled by the player';
}

export function formatWeeklySlots(slotCount: number): string {
  return slotCount === 0 ? 'No hours yet' : `${formatQuantity(slotCount, 'slot')} a week`;
}
