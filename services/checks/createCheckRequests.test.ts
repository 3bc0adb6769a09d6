import { takeToasts } from '@/store/toastStore';
import { GROUP_ID, MAYA } from '@/test/builders';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS } from '@/utils/time';

test('drops a request that is still queued after 5 minutes, with a message', async () => {
  const app = await startApp();
  await app.setOnline(false);
  await runAndFlush(() => app.services.checks.requestCheck(GROUP_ID, MAYA.userId));

  await advanceTime(5 * MINUTE_MS + 1);
  await app.setOnline(true);

  expect(takeToasts()).toMatchObject([
    { message: expect.stringContaining('check for Maya wasn’t sent') },
  ]);
});

test('sends one request for a double tap', async () => {
  const app = await startApp();
  const requestCheck = () => app.services.checks.requestCheck(GROUP_ID, MAYA.userId);

  await runAndFlush(() => Promise.all([requestCheck(), requestCheck()]));

  expect(app.server.listRequests('POST /location-checks')).toHaveLength(1);
});
