import type { Booking, Club, Facilities, SlotTimes } from '@tanteo/contract';
import { differenceInCalendarDays, differenceInMinutes, isAfter } from 'date-fns';
import { round, uniq } from 'es-toolkit';

import type { Instant } from '../domain/calendar/localDate';
import type { RegionalSettings } from '../services/types';
import { formatCount } from './numbers';

const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export const FACILITY_LABELS: Record<keyof Facilities, string> = {
  parking: 'Parking',
  showers: 'Showers',
  shop: 'Shop',
  lighting: 'Lighting',
};

export function formatCourtType(isIndoor: boolean): string {
  return isIndoor ? 'Indoor' : 'Outdoor';
}

/** `4 indoor · 2 outdoor courts` or `1 outdoor court`. */
export function formatCourtCounts({
  indoorCourtCount,
  outdoorCourtCount,
}: Pick<Club, 'indoorCourtCount' | 'outdoorCourtCount'>): string {
  if (indoorCourtCount + outdoorCourtCount === 0) return 'No courts yet';
  const counts = [
    indoorCourtCount > 0 && `${indoorCourtCount} indoor`,
    outdoorCourtCount > 0 && `${outdoorCourtCount} outdoor`,
  ];
  const lastCount = outdoorCourtCount || indoorCourtCount;
  return `${counts.filter(Boolean).join(' · ')} ${lastCount === 1 ? 'court' : 'courts'}`;
}

/** `1.2 km` below 10 units, else whole units such as `314 mi`. */
export function formatDistance(distanceKm: number, unit: RegionalSettings['distanceUnit']): string {
  const distance = distanceKm / KM_PER_UNIT[unit];
  const value = round(distance, 1) < 10 ? distance.toFixed(1) : formatCount(Math.round(distance));
  return `${value} ${unit}`;
}

/** `Club Norte, Court 3`. */
export function formatBookedCourt({
  clubName,
  courtName,
}: Pick<Booking, 'clubName' | 'courtName'>): string {
  return `${clubName}, ${courtName}`;
}

export function formatClubCancellation(reason: Booking['cancellationReason']): string {
  return reason === null ? 'Cancelled by the club' : `Cancelled by the club: ${reason}`;
}

/** `10:30–12:00` on the club's clock. `formatClockTime` comes from `useTimeFormat`. */
export function formatSlotTimes(
  { localStartTime, localEndTime }: SlotTimes,
  formatClockTime: (clockTime: string) => string,
): string {
  return `${formatClockTime(localStartTime)}–${formatClockTime(localEndTime)}`;
}

/** `90 min`, or `60 or 90 min` when the lengths of `slots` differ. */
export function formatSlotLengths(slots: readonly SlotTimes[]): string {
  const lengthsMin = uniq(slots.map(({ start, end }) => differenceInMinutes(end, start)));
  return `${lengthsMin.sort((first, second) => first - second).join(' or ')} min`;
}

/** `now`, `today`, `tomorrow` or `in 2 days`, by the phone's calendar. */
export function formatTimeUntil(start: Instant, now: Date): string {
  if (!isAfter(start, now)) return 'now';
  const dayCount = differenceInCalendarDays(start, now);
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}
