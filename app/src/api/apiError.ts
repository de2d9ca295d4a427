import type { ErrorCode } from '@tanteo/contract';

export type ApiErrorCode =
  | ErrorCode
  /** No connection, a timeout, or a response that is not the API's. */
  | 'unreachable'
  /** A booking request failed in a way that leaves its outcome unknown. */
  | 'booking_unconfirmed'
  /** The token store rejected a new session token. */
  | 'token_not_stored';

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
