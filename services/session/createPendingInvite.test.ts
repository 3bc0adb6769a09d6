import { useSessionStore } from '@/store/sessionStore';
import { runAndFlush, startApp } from '@/test/startApp';

describe('an invite link', () => {
  test('survives an app kill and sign-in, and joins nothing by itself', async () => {
    const app = await startApp({ isSignedIn: false });
    await runAndFlush(() => app.adapters.links.openUrl('porchlight://join/k7m2qx'));

    await app.restart();
    await app.signIn();

    expect(useSessionStore.getState().pendingInviteCode).toBe('K7M2QX');
    expect(app.server.listRequests('POST /groups/join')).toEqual([]);
  });

  test('does not return after it has been shown', async () => {
    const app = await startApp();
    await runAndFlush(() => app.adapters.links.openUrl('porchlight://join/K7M2QX'));

    await runAndFlush(app.services.session.clearPendingInvite);
    await app.restart();

    expect(useSessionStore.getState().pendingInviteCode).toBeNull();
  });
});
