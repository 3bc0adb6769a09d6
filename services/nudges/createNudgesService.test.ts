import { takeToasts } from '@/store/toastStore';
import { GROUP_ID, MAYA } from '@/test/builders';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS } from '@/utils/time';

test('drops a nudge that is still queued after 5 minutes, with a message', async () => {
  const app = await startApp();
  await app.setOnline(false);
  await runAndFlush(() => app.services.nudges.sendNudge(GROUP_ID, MAYA.userId));

  await advanceTime(5 * MINUTE_MS + 1);
  await app.setOnline(true);

  expect(takeToasts()).toMatchObject([
    { message: expect.stringContaining('nudge to Maya wasn’t sent') },
  ]);
});

test('sends one nudge for a double tap', async () => {
  const app = await startApp();
  const sendNudge = () => app.services.nudges.sendNudge(GROUP_ID, MAYA.userId);

  await runAndFlush(() => Promise.all([sendNudge(), sendNudge()]));

  expect(app.server.listRequests('POST /nudges')).toHaveLength(1);
});
