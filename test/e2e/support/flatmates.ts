import { randomUUID } from 'node:crypto';

import { startSos, addSosPoints } from '@/api/generated';
import type { Position } from '@/dev/demo/places';

import { createAccount, createGroup, type Account } from './accounts';

/** Creates "Flat 4" with two members who have not checked in. */
export async function createFlatmatePair() {
  const [ana, leo] = await Promise.all([createAccount('Ana'), createAccount('Leo')]);
  return { ana, leo, group: await createGroup('Flat 4', [ana, leo]) };
}

/** Creates "Flat 4" with four members who have not checked in. */
export async function createFlatmates() {
  const [maya, leo, priya, sam] = await Promise.all([
    createAccount('Maya'),
    createAccount('Leo'),
    createAccount('Priya'),
    createAccount('Sam'),
  ]);
  const group = await createGroup('Flat 4', [maya, leo, priya, sam]);
  return { maya, leo, priya, sam, group };
}

/** Starts an SOS as `account`, with one point at `position`. */
export async function startSosAt({ client }: Account, position: Position): Promise<void> {
  const id = randomUUID();
  const now = new Date().toISOString();
  await startSos({ client, body: { id, capturedAt: now, sentAt: now } });
  await addSosPoints({
    client,
    path: { id },
    body: { sentAt: now, points: [{ ...position, sequenceNumber: 0, accuracyM: 12, at: now }] },
  });
}
