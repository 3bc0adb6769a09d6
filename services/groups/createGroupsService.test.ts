import { getErrorMessage } from '@/api/errorMessage';
import type { GroupRequest } from '@/api/generated';
import { findGroup } from '@/store/groupsStore';
import { buildGroup, buildLastLocation, GROUP_ID, SAM } from '@/test/builders';
import { buildFailure, buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';

let app: TestApp;
beforeEach(async () => {
  app = await startApp();
  app.server.respond<GroupRequest>('POST /groups', ({ body }) => buildSuccess(buildGroup(body)));
});

const listCreatedIds = () =>
  app.server.listRequests<GroupRequest>('POST /groups').map(({ body }) => body.id);
const listPinOwners = () =>
  findGroup(GROUP_ID)
    ?.members.filter((member) => member.lastLocation)
    .map(({ displayName }) => displayName);

describe('createGroup', () => {
  test('repeats the id after a lost response, so that one group is created', async () => {
    app.server.respondOnce('POST /groups', 'networkError');
    await expect(app.services.groups.createGroup({ name: 'Family' })).rejects.toThrow();

    const group = await app.services.groups.createGroup({ name: ' Family ' });

    expect(listCreatedIds()).toEqual([group.id, group.id]);
  });

  test('uses a new id for a second group of the same name', async () => {
    await app.services.groups.createGroup({ name: 'Family' });
    await app.services.groups.createGroup({ name: 'Family' });

    expect(new Set(listCreatedIds()).size).toBe(2);
  });

  test('turns timeout shares off if the repeated request had them on', async () => {
    app.server.respond(
      'POST /groups',
      buildSuccess(buildGroup({ id: 'new', isTimeoutShareEnabled: true })),
    );
    app.server.respond('PATCH /groups/:id', ({ body }) =>
      buildSuccess(buildGroup({ id: 'new', ...body })),
    );

    await app.services.groups.createGroup({ name: 'Family', isTimeoutShareEnabled: false });

    expect(findGroup('new')?.isTimeoutShareEnabled).toBe(false);
  });

  test('keeps the group when an older refetch arrives after it', async () => {
    const heldRead = createHeldResponse();
    app.server.respondOnce('GET /groups', heldRead.responder);
    await runAndFlush(() => void app.services.groups.refresh());

    const group = await app.services.groups.createGroup({ name: 'Family' });
    await runAndFlush(() => heldRead.release(buildSuccess({ groups: [] })));

    expect(findGroup(group.id)?.name).toBe('Family');
  });
});

describe('joinGroup', () => {
  test('takes the code from a pasted invite message', async () => {
    app.server.respond('POST /groups/join', buildSuccess(buildGroup({ id: 'group-family' })));

    await app.services.groups.joinGroup({
      inviteCode: 'Join Family: https://porchlight.test/join/k7m2qx.',
    });

    expect(app.server.listRequests('POST /groups/join')).toMatchObject([
      { body: { inviteCode: 'K7M2QX' } },
    ]);
    expect(findGroup('group-family')).toBeDefined();
  });

  test.each([
    [404, 'invite_code_not_found', 'Code not found'],
    [409, 'already_member', 'Already a member'],
  ] as const)('reports %d %s as "%s"', async (status, code, expectedMessage) => {
    app.server.respond('POST /groups/join', buildFailure(status, code));

    const message = await app.services.groups
      .joinGroup({ inviteCode: 'K7M2QX' })
      .catch(getErrorMessage);

    expect(message).toBe(expectedMessage);
  });
});

test('renameGroup keeps a pin that is newer than the response', async () => {
  await app.emitEvent('lastLocation', buildLastLocation());
  app.server.respond('PATCH /groups/:id', ({ body }) => buildSuccess(buildGroup(body)));

  await app.services.groups.renameGroup(GROUP_ID, 'Flat 5');

  expect(findGroup(GROUP_ID)?.name).toBe('Flat 5');
  expect(listPinOwners()).toEqual(['Maya']);
});

describe('leaveGroup', () => {
  test.each([
    ['succeeds', buildSuccess()],
    ['finds that the user already left', buildFailure(404, 'not_found')],
  ])('removes the group from the store and storage when the request %s', async (_, response) => {
    app.server.respond('POST /groups/:id/leave', response);

    await runAndFlush(() => app.services.groups.leaveGroup(GROUP_ID));

    expect(findGroup(GROUP_ID)).toBeUndefined();
    expect(app.adapters.storage.dumpContents()).not.toContain('Flat 4');
  });

  test('keeps the group when the server is unreachable', async () => {
    await app.setOnline(false);

    await expect(app.services.groups.leaveGroup(GROUP_ID)).rejects.toThrow();

    expect(findGroup(GROUP_ID)).toBeDefined();
  });
});

test('removeMyLocations removes the own pin only', async () => {
  await app.emitEvent('lastLocation', buildLastLocation());
  await app.emitEvent('lastLocation', buildLastLocation({ userId: SAM.userId }));
  app.server.respond('DELETE /me/locations', buildSuccess());

  await app.services.groups.removeMyLocations();

  expect(listPinOwners()).toEqual(['Maya']);
});
