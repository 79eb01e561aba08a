import type { ErrorCode, ErrorResponse } from './types';

type ApiErrorKind =
  /** No response arrived. */
  | 'network'
  | 'timeout'
  /** The server understood the request and refused it; `code` says why. */
  | 'refused'
  /** A 5xx status, or a response that did not come from our server. */
  | 'server'
  /** The session that made the request ended before its response arrived. */
  | 'cancelled';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly code: ErrorCode | null;
  /** Present with the code `clock_skew`. */
  readonly serverTime: string | null;

  constructor(kind: ApiErrorKind, body?: Partial<ErrorResponse>) {
    super(body?.message ?? `API request failed with kind '${kind}'`);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = body?.code ?? null;
    this.serverTime = body?.serverTime ?? null;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGE_BY_KIND: Partial<Record<ApiErrorKind, string>> = {
  network: 'Rendita can’t be reached. Check your connection and try again.',
  timeout: 'This is taking too long. Please try again.',
  server: 'Rendita is having trouble right now. Please try again in a moment.',
};

const MESSAGE_BY_CODE: Partial<Record<ErrorCode, string>> = {
  account_deleted: 'This account has been deleted.',
  disclaimer_required: 'Accept the estimates disclaimer to create your account.',
  email_not_verified: 'Confirm your email address first, with the link we sent you.',
  email_taken: 'An account already uses this email address.',
  invalid_credentials: 'Wrong email address or password.',
  invalid_id_token: 'Google could not confirm this sign-in. Please try again.',
  invalid_request: 'Some of these details were not accepted. Check them and try again.',
  not_found: 'We couldn’t find what you were looking for.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  unauthenticated: 'Your session has expired. Please sign in again.',
};

/** The sentence to show for any thrown value. The server's own text is for developers. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return GENERIC_MESSAGE;
  const codeMessage = error.code === null ? undefined : MESSAGE_BY_CODE[error.code];
  return codeMessage ?? MESSAGE_BY_KIND[error.kind] ?? GENERIC_MESSAGE;
}
