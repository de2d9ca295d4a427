import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  forbidden: 403,
  not_found: 404,
  slot_taken: 409,
  account_owns_club: 409,
  court_has_bookings: 409,
  time_zone_has_bookings: 409,
  recipient_manages_club: 409,
  payload_too_large: 413,
  unknown_postal_code: 422,
  unsupported_country: 422,
  booking_limit_reached: 422,
  slot_in_past: 422,
  slot_beyond_window: 422,
  slot_not_offered: 422,
  cancellation_too_late: 422,
  booking_started: 422,
  recipient_not_found: 422,
  rate_limited: 429,
  code_limit_reached: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** `message` is for developers. Clients choose the user's wording by `code`. */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
