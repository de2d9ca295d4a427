import type { ErrorCode } from '@tanteo/contract';

/**
 * `unreachable` covers no connection, a timeout, and a response that is not the API's.
 * `booking_unconfirmed` means that a booking request failed in a way that leaves its outcome unknown.
 * `token_not_stored` means that the token store rejected a new session token.
 */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'booking_unconfirmed' | 'token_not_stored';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
