import { millisecondsInDay } from 'date-fns/constants';

// A wall time is a clock reading, held as the epoch milliseconds of the same reading in UTC.
// Arithmetic on it is independent of clock changes and of the process's time zone.

export function parseLocalDate(localDate: string): number {
  return Date.parse(`${localDate}T00:00:00Z`);
}

export function formatWallTime(wallTimeMs: number): { date: string; time: string } {
  const isoText = new Date(wallTimeMs).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return formatWallTime(parseLocalDate(localDate) + dayCount * millisecondsInDay).date;
}

/** A range that holds the start of every booking touching these dates, in any time zone. */
export function getEnclosingStartRange(
  firstDate: string,
  dayCount: number,
): { startsFrom: Date; startsBefore: Date } {
  return {
    startsFrom: new Date(parseLocalDate(addLocalDays(firstDate, -1))),
    startsBefore: new Date(parseLocalDate(addLocalDays(firstDate, dayCount + 1))),
  };
}
