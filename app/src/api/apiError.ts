import type { ErrorCode } from '@tanteo/contract';

/**
 * `unreachable` covers no connection, a timeout, and a response that is not the API's.
 * `token_not_stored` means that the token store rejected a new session token.
 */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'token_not_stored';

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
