import { getErrorMessage } from '@/api/errorMessage';
import { useGroupsStore } from '@/store/groupsStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildUser } from '@/test/builders';
import { buildFailure, buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { runAndFlush, startApp } from '@/test/startApp';
import { DAY_MS } from '@/utils/time';

const getSession = () => useSessionStore.getState();

describe('sign-in', () => {
  test('sends a pasted address and code in their clean form', async () => {
    const app = await startApp({ isSignedIn: false });

    await app.services.session.requestCode(' Sam@Example.COM ');
    await runAndFlush(() => app.services.session.verifyCode('sam@example.com', '١٢٣ - 456'));

    expect(app.server.listRequests().slice(0, 2)).toMatchObject([
      { body: { email: 'sam@example.com' } },
      { body: { email: 'sam@example.com', verificationCode: '123456', deviceName: 'Pixel 8' } },
    ]);
  });

  test('keeps the token in secure storage only', async () => {
    const { adapters } = await startApp();

    expect(adapters.secureStorage.dumpContents()).toContain('token-1');
    expect(adapters.storage.dumpContents()).not.toContain('token-1');
  });

  test('reports a wrong code with the attempts that remain', async () => {
    const app = await startApp({ isSignedIn: false });
    app.server.respond(
      'POST /auth/verify',
      buildFailure(403, 'verification_code_incorrect', { attemptsRemaining: 4 }),
    );

    const message = await app.services.session
      .verifyCode('sam@example.com', '000000')
      .catch(getErrorMessage);

    expect(message).toBe('That code isn’t right. 4 tries left.');
    expect(getSession().status).toBe('signedOut');
  });

  test('opens no socket and reads no groups until the display name is set', async () => {
    const app = await startApp({ user: buildUser({ displayName: null }) });
    expect(app.server.listRequests('GET /groups')).toEqual([]);
    app.server.data.user = buildUser();
    app.server.respond('PATCH /me', buildSuccess(buildUser()));

    await runAndFlush(() => app.services.session.setDisplayName(' Sam '));

    expect(app.socket.getToken()).toBe('token-1');
    expect(useGroupsStore.getState().groups).toHaveLength(1);
  });

  test('keeps a new display name when an older read of the account arrives after it', async () => {
    const app = await startApp();
    const heldRead = createHeldResponse();
    app.server.respondOnce('GET /me', heldRead.responder);
    app.server.respond('PATCH /me', buildSuccess(buildUser({ displayName: 'Samira' })));
    await app.emitEvent('account', {});

    await app.services.session.setDisplayName('Samira');
    await runAndFlush(() => heldRead.release(buildSuccess(buildUser())));

    expect(getSession().user?.displayName).toBe('Samira');
  });
});

describe('renewal', () => {
  test('renews a token that is a day old, and uses the new one after a restart', async () => {
    const app = await startApp();

    await app.restart(() => jest.setSystemTime(Date.now() + DAY_MS));
    await app.restart();

    expect(app.socket.getToken()).toMatch(/^token-[2-9]$/);
  });

  test('does not renew a fresh token', async () => {
    const app = await startApp();

    await app.restart();

    expect(app.server.listRequests('POST /auth/refresh')).toEqual([]);
  });
});
