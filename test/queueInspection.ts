import type { CheckInRequest } from '@/api/generated';
import { useQueueStore } from '@/store/queueStore';

import type { TestApp } from './startApp';

export function listQueuedTypes(): string[] {
  return useQueueStore.getState().entries.map(({ type }) => type);
}

export function listStoredEntryKeys({ adapters }: TestApp): string[] {
  return [...adapters.storage.items.keys()].filter((key) => key.includes('/queue/'));
}

/** The last path segment of each write that reached the server: "sos", "checkins"… */
export function listWrites({ server }: TestApp, pathPrefix = '/') {
  return server
    .listRequests()
    .filter(({ method, path }) => method === 'POST' && !path.startsWith('/auth'))
    .filter(({ path }) => path.startsWith(pathPrefix))
    .map(({ path }) => path.split('/').at(-1));
}

export function listSentPlaceLabels({ server }: TestApp) {
  return server.listRequests<CheckInRequest>('POST /checkins').map(({ body }) => body.placeLabel);
}
