import { tzOffset } from '@date-fns/tz';
import { getBookingWindowEnd, type SlotTimes } from '@tanteo/contract';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { formatWallTime } from './wallTime';

/** Converts between instants and a club's wall times. Its cache is unbounded: use one a request. */
export class ClubClock {
  private readonly lookUpOffsetMs: (instantMs: number) => number;

  constructor(timeZone: string) {
    this.lookUpOffsetMs = memoize(
      (instantMs: number) => tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute,
    );
  }

  /** A lookup is slow, so a UTC day without a clock change shares the lookups of its two ends. */
  getOffsetMs(instantMs: number): number {
    const dayStartMs = Math.floor(instantMs / millisecondsInDay) * millisecondsInDay;
    const dayStartOffsetMs = this.lookUpOffsetMs(dayStartMs);
    const hasClockChange = dayStartOffsetMs !== this.lookUpOffsetMs(dayStartMs + millisecondsInDay);
    return hasClockChange ? this.lookUpOffsetMs(instantMs) : dayStartOffsetMs;
  }

  /** Undefined for a time that a clock change skips; the later instant for one that it repeats. */
  findInstantMs(wallTimeMs: number): number | undefined {
    return [wallTimeMs + millisecondsInDay, wallTimeMs - millisecondsInDay]
      .map((nearbyInstantMs) => wallTimeMs - this.getOffsetMs(nearbyInstantMs))
      .find((instantMs) => instantMs + this.getOffsetMs(instantMs) === wallTimeMs);
  }

  formatInstant(instant: Date): { date: string; time: string } {
    return formatWallTime(instant.getTime() + this.getOffsetMs(instant.getTime()));
  }

  getSlotTimes(start: Date, end: Date): SlotTimes {
    const localStart = this.formatInstant(start);
    return {
      start: start.toISOString(),
      end: end.toISOString(),
      localDate: localStart.date,
      localStartTime: localStart.time,
      localEndTime: this.formatInstant(end).time,
    };
  }

  getBookableDates(now: Date): { today: string; lastBookableDate: string } {
    return {
      today: this.formatInstant(now).date,
      lastBookableDate: this.formatInstant(getBookingWindowEnd(now)).date,
    };
  }
}
