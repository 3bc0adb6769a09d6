import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { SERVER_TIME_HEADER } from '@/api/createApiClient';
import type { ErrorCode, Error as ErrorResponse } from '@/api/generated';

/** A method and a path in which `:name` matches one segment, such as `POST /sos/:id/points`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type FakeRequest<Body = Record<string, unknown>> = {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | undefined;
};

export type FakeResponse =
  { status: number; body?: unknown; isFromProxy?: boolean } | 'networkError' | 'timeout';

type Responder<Body> =
  FakeResponse | ((request: FakeRequest<Body>) => FakeResponse | Promise<FakeResponse>);
type Registration = { route: Route; responder: Responder<never>; isOnce: boolean };

export const CAPTIVE_PORTAL = {
  status: 200,
  body: '<html>Log in</html>',
  isFromProxy: true,
};

/** A 200 with `body`, or a 204 without it. */
export function buildSuccess(body?: unknown): FakeResponse {
  return { status: body === undefined ? 204 : 200, body };
}

export function buildFailure(
  status: number,
  code: ErrorCode,
  details: Partial<ErrorResponse> = {},
): FakeResponse {
  return { status, body: { code, message: code, ...details } };
}

/** Returns a responder that keeps requests in flight until `release` is called. */
export function createHeldResponse() {
  let release: (response: FakeResponse) => void = () => {};
  const response = new Promise<FakeResponse>((resolve) => {
    release = resolve;
  });
  return { responder: () => response, release };
}

function matchRoute(route: Route, { method, path }: FakeRequest): FakeRequest['params'] | null {
  const pattern = route.replace(/\/:(\w+)/g, '/(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest({ url, method, data, headers }: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url ?? '');
  return {
    method: method?.toUpperCase() ?? 'GET',
    path: pathname,
    params: {},
    query: Object.fromEntries(searchParams),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** Answers the API client in memory. The newest matching responder wins; no match is a 404. */
export function createFakeHttpServer() {
  const registrations: Registration[] = [];
  const requests: FakeRequest[] = [];

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    if (!server.isReachable) return 'networkError';
    requests.push(request);
    const registration = registrations.find(({ route }) => matchRoute(route, request));
    if (!registration) return buildFailure(404, 'not_found');

    const { route, responder, isOnce } = registration;
    if (isOnce) registrations.splice(registrations.indexOf(registration), 1);
    request.params = matchRoute(route, request) ?? {};
    return typeof responder === 'function' ? responder(request as FakeRequest<never>) : responder;
  }

  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => fail('Timeout'), config.timeout);
      function fail(message: string) {
        clearTimeout(timer);
        reject(new AxiosError(message, undefined, config));
      }
      config.signal?.addEventListener?.('abort', () => fail('Aborted'));

      handleRequest(parseRequest(config)).then((response) => {
        if (response === 'timeout') return;
        if (response === 'networkError') return fail('Network Error');
        clearTimeout(timer);
        const { status, body, isFromProxy } = response;
        const serverTime = String(Date.now() + server.clockOffsetMs);
        const headers = isFromProxy ? {} : { [SERVER_TIME_HEADER]: serverTime };
        const data = typeof body === 'object' ? JSON.stringify(body) : (body ?? '');
        resolve({ status, statusText: '', data, headers, config });
      }, reject);
    });

  const server = {
    httpAdapter,
    /** While false, requests fail with a network error and are not recorded. */
    isReachable: true,
    /** The server's time minus the phone's. */
    clockOffsetMs: 0,

    respond<Body = Record<string, unknown>>(route: Route, responder: Responder<Body>) {
      registrations.unshift({ route, responder, isOnce: false });
    },

    /** Answers one request. Several calls for a route answer in the order of the calls. */
    respondOnce<Body = Record<string, unknown>>(route: Route, responder: Responder<Body>) {
      const index = registrations.findLastIndex((each) => each.isOnce && each.route === route) + 1;
      registrations.splice(index, 0, { route, responder, isOnce: true });
    },

    /** Returns the requests that reached the server, oldest first. */
    listRequests<Body = Record<string, unknown>>(route?: Route) {
      return requests.filter(
        (request) => !route || matchRoute(route, request),
      ) as FakeRequest<Body>[];
    },
  };
  return server;
}
