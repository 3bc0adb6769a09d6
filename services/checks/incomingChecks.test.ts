import { useChecksStore } from '@/store/checksStore';
import { checkIn } from '@/test/checkIn';
import { receiveCheck } from '@/test/fakeCheckRoutes';
import { advanceTime, startApp } from '@/test/startApp';
import { SECOND_MS } from '@/utils/time';

const listOpenChecks = () => useChecksStore.getState().openChecks;

async function startWithFailingCheckIns() {
  const app = await startApp();
  app.server.respond('POST /checkins', 'networkError');
  return app;
}

test('a queued check-in from before the request leaves the check open', async () => {
  const app = await startWithFailingCheckIns();
  await checkIn(app);
  await advanceTime(SECOND_MS);

  const check = await receiveCheck(app);

  expect(listOpenChecks()).toEqual([check]);
});

test('one queued check-in during the window closes every check', async () => {
  const app = await startWithFailingCheckIns();
  await receiveCheck(app);
  await receiveCheck(app, { id: 'check-2', requesterId: 'user-leo' });
  await advanceTime(SECOND_MS);

  await checkIn(app);

  expect(listOpenChecks()).toEqual([]);
});
