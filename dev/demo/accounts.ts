import { randomUUID } from 'node:crypto';
import * as api from '@/api/generated';
import { createClient, type Client } from '@/api/generated/client';
import { receiveCode } from './inbox';

export type BackendUrls = { apiUrl: string; inboxUrl: string };

/** A signed-in user. Pass `client` to a function of the generated SDK to act as them. */
export type Account = { id: string; name: string; email: string; token: string; client: Client };

type CheckInDetails = Pick<api.CheckInRequest, 'lat' | 'lng' | 'accuracyM' | 'placeLabel'> & {
  minutesAgo?: number;
};

/** Signs in through the real routes, with the code from the local inbox, and sets the name. */
export async function signUp(urls: BackendUrls, name: string, email: string): Promise<Account> {
  const client = createClient({ baseURL: urls.apiUrl, throwOnError: true });
  const verificationCode = await receiveCode(urls.inboxUrl, email, () =>
    api.requestSignInCode({ client, body: { email } }),
  );
  const { data } = await api.verifySignInCode({
    client,
    body: { email, verificationCode, deviceName: 'Pixel 8' },
  });
  client.setConfig({ auth: data.token });
  await api.updateMe({ client, body: { displayName: name } });
  return { id: data.user.id, name, email, token: data.token, client };
}

/** Creates a group as the first of `members`, and has the others join it. */
export async function createGroup(
  name: string,
  members: [Account, ...Account[]],
): Promise<api.Group> {
  const [creator, ...invitees] = members;
  let { data: group } = await api.createGroup({
    client: creator.client,
    body: { id: randomUUID(), name },
  });
  for (const { client } of invitees) {
    ({ data: group } = await api.joinGroup({ client, body: { inviteCode: group.inviteCode } }));
  }
  return group;
}

export async function checkIn(
  { client }: Account,
  groups: api.Group[],
  { minutesAgo = 0, ...details }: CheckInDetails = {},
): Promise<void> {
  const nowMs = Date.now();
  await api.createCheckIn({
    client,
    body: {
      id: randomUUID(),
      groupIds: groups.map(({ id }) => id),
      capturedAt: new Date(nowMs - minutesAgo * 60_000).toISOString(),
      sentAt: new Date(nowMs).toISOString(),
      ...details,
    },
  });
}
