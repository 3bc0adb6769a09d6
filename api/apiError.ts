import type { ErrorCode, Error as ErrorResponse } from './generated';

/**
 * - `refused`: our server rejected the request, and would reject a repeat.
 * - `unauthorized`: our server says that the session is invalid.
 * - `retryable`: a timeout, a network error, a 5xx, or a response from a proxy or captive portal.
 *   The server may have committed the request.
 */
type ApiErrorKind = 'refused' | 'unauthorized' | 'retryable';

/** The only error with which a request rejects. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** Null unless our server answered. */
  readonly code: ErrorCode | null;
  readonly details: Omit<ErrorResponse, 'code' | 'message'>;

  constructor(kind: ApiErrorKind, body: Partial<ErrorResponse> & { message: string }) {
    const { code, message, ...details } = body;
    super(message);
    this.kind = kind;
    this.code = code ?? null;
    this.details = details;
  }
}

/** Whether `error` is our server's 500, which may concern this request alone. */
export function isInternalError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'internal_error';
}

/** Whether `error` is a refusal by our server, with one of `codes` if any are given. */
export function isRefusal(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError & { kind: 'refused' } {
  if (!(error instanceof ApiError) || error.kind !== 'refused') return false;
  return codes.length === 0 || codes.some((code) => code === error.code);
}
