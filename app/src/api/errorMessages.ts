import {
  BOOKING_WINDOW_DAYS,
  CANCELLATION_LIMIT_HOURS,
  MAX_FUTURE_BOOKING_COUNT,
} from '@tanteo/contract';

import { ApiError, type ApiErrorCode } from './apiError';

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  unreachable: 'The booking service could not be reached. Check your connection and try again.',
  booking_unconfirmed:
    'No confirmation arrived, but the court may be booked. Try again to check. It will not be booked twice.',
  time_zone_has_bookings:
    'That time zone would change the times of upcoming bookings or blocks. Cancel them first, or keep the time zone.',
  token_not_stored: 'This phone could not store your sign-in. Send a new code and try again.',
  invalid_request: 'Some details were not accepted. Check them and try again.',
  unauthenticated: 'You have been signed out. Sign in again to continue.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  forbidden: 'This account does not manage that club.',
  not_found: 'This is no longer available. Go back and choose again.',
  slot_taken: 'Slot just taken',
  account_owns_club: 'Hand your club over to another account before deleting this one.',
  court_has_bookings: 'That court has upcoming bookings or blocks. Cancel them before removing it.',
  recipient_manages_club: 'That account already manages a club. Choose another.',
  payload_too_large: 'That is too much to save at once. Remove some entries and try again.',
  unknown_postal_code: 'That postal code was not found. Check the code and the country.',
  unsupported_country: 'Postal code search does not cover that country yet. Use your location.',
  booking_limit_reached: `You can hold ${MAX_FUTURE_BOOKING_COUNT} upcoming bookings. Cancel one to book another.`,
  slot_in_past: 'That slot has already started. Choose a later one.',
  slot_beyond_window: `Courts can be booked up to ${BOOKING_WINDOW_DAYS} days ahead. Choose an earlier slot.`,
  slot_not_offered: 'The club no longer offers that slot. Choose another.',
  cancellation_too_late: `Bookings can be cancelled up to ${CANCELLATION_LIMIT_HOURS} h before the start. Contact the club if you cannot play.`,
  booking_started: 'That booking has already started, so it cannot be cancelled.',
  recipient_not_found: 'No account uses that email. Ask them to sign in to Tanteo once first.',
  rate_limited: 'The booking service is busy. Wait a minute and try again.',
  code_limit_reached: 'Too many codes were sent to that address. Try again later.',
  internal_error: 'That did not go through. Try again in a moment.',
  mail_unavailable: 'The email could not be sent. Try again in a few minutes.',
  database_unavailable: 'The booking service is unavailable. Try again in a few minutes.',
};

/** Returns the player's wording for a failed call. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[error instanceof ApiError ? error.code : 'internal_error'];
}
