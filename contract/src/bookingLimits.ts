export const MAX_FUTURE_BOOKING_COUNT = 3;
export const BOOKING_WINDOW_DAYS = 14;
export const CANCELLATION_LIMIT_HOURS = 2;
export const SLOT_GRID_DAY_COUNT = 7;

const HOUR_MS = 3_600_000;

/** Whether a player may still cancel a booking that starts at `start`. The limit is inclusive. */
export function isCancellableByPlayer(start: Date | string, now: Date): boolean {
  return new Date(start).getTime() - now.getTime() >= CANCELLATION_LIMIT_HOURS * HOUR_MS;
}

/** The latest bookable start. The window is elapsed time, so clock changes do not move it. */
export function getBookingWindowEnd(now: Date): Date {
  return new Date(now.getTime() + BOOKING_WINDOW_DAYS * 24 * HOUR_MS);
}
