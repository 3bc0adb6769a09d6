import { isAxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import { SECOND_MS } from '@/utils/time';

import { ApiError } from './apiError';
import type { Error as ErrorResponse } from './generated';
import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const SERVER_TIME_HEADER = 'porchlight-server-time';

export type ApiClient = Client;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** On the phone's clock. */
    startedAtMs?: number;
  }
}

type ApiClientOptions = {
  apiUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  /** Rejects with an `ApiError` if there is no usable token. */
  getToken(): Promise<string>;
  isCurrentToken(token: string): boolean;
  onUnauthorized(cause: { isAccountDeleted: boolean }): void;
  onServerTime(serverTimeMs: number): void;
};

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function createRetryableError(message: string): ApiError {
  return new ApiError('retryable', { message });
}

/** Creates the `client` that the generated SDK functions take. Requests reject with `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient({
    baseURL: options.apiUrl,
    adapter: options.httpAdapter,
    auth: options.getToken,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    validateStatus: () => true,
  });

  function validateResponse(response: AxiosResponse<unknown>) {
    const { status, data, config } = response;
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTimeMs) throw createRetryableError(`HTTP ${status} has no ${SERVER_TIME_HEADER}`);
    // A response that waited while the OS had the app suspended holds an old time.
    const durationMs = Date.now() - (config.startedAtMs ?? 0);
    if (durationMs <= REQUEST_TIMEOUT_MS) options.onServerTime(serverTimeMs);

    const token = config.headers.Authorization?.toString().replace('Bearer ', '');
    const hasSessionEnded = token !== undefined && !options.isCurrentToken(token);
    if (status === 401 && isErrorResponse(data)) {
      if (!hasSessionEnded)
        options.onUnauthorized({ isAccountDeleted: data.isAccountDeleted === true });
      throw new ApiError('unauthorized', data);
    }
    // A late body must not reach the stores. A 204 passes, since a sign-out ends its own session.
    if (hasSessionEnded && status !== 204) {
      throw createRetryableError('The session ended during the request');
    }

    if (status < 300) {
      // axios returns the raw text of a JSON body that it cannot parse.
      if (config.responseType === 'json' && typeof data !== 'object') {
        throw createRetryableError(`HTTP ${status} has a truncated body`);
      }
      return response;
    }
    if (!isErrorResponse(data)) throw createRetryableError(`HTTP ${status} has no error code`);
    throw new ApiError(status >= 500 ? 'retryable' : 'refused', data);
  }

  client.instance.interceptors.request.use((config) => ({ ...config, startedAtMs: Date.now() }));
  client.instance.interceptors.response.use(validateResponse, (error: unknown) => {
    throw isAxiosError(error) ? createRetryableError(error.message) : error;
  });
  return client;
}
