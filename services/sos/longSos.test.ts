import { MAX_TRAIL_POINT_COUNT, SOS_POINT_BATCH_SIZE } from '@/constants/sos';
import { selectTrail, useAlertsStore } from '@/store/alertsStore';
import { getLocalSos, useSosStore } from '@/store/sosStore';
import { buildSuccess } from '@/test/fakeHttpServer';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { startSosApp } from '@/test/startSosApp';

const DRIVING_POINT_INTERVAL_MS = 720;
const FIXES_PER_INVOCATION = 50;
const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;
const MOBILE_ROUND_TRIP_MS = 400;

async function driveOffline(pointCount: number) {
  const app = await startSosApp();
  await app.setOnline(false);
  await app.holdSos();
  for (let count = 0; count < pointCount; count += FIXES_PER_INVOCATION) {
    const fixes = Array.from({ length: FIXES_PER_INVOCATION }, () => {
      jest.setSystemTime(Date.now() + DRIVING_POINT_INTERVAL_MS);
      return app.buildNextFix();
    });
    await app.services.handleLocationFixes(fixes);
  }
  return app;
}

test('an 8-hour offline drive fits in half of Android’s storage and arrives whole after a kill', async () => {
  const app = await driveOffline(40_000);
  const { storage } = app.adapters;
  const valueSizes = [...storage.items.values()].map((value) => Buffer.byteLength(value));
  expect(Buffer.byteLength(storage.dumpContents())).toBeLessThan(ANDROID_STORAGE_BYTES / 2);
  expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_VALUE_BYTES);
  expect(useSosStore.getState().unsentTrail).toHaveLength(MAX_TRAIL_POINT_COUNT);

  await app.restart(() => (app.server.isReachable = true));

  const points = app.listUploadedPoints();
  expect(points).toHaveLength(40_000);
  expect(points.every((point, index) => point.sequenceNumber === index)).toBe(true);
  const trail = selectTrail(useAlertsStore.getState(), getLocalSos()?.sosId ?? '');
  expect(trail.length).toBeLessThanOrEqual(MAX_TRAIL_POINT_COUNT);
}, 240_000);

test('the newest of 2,000 queued points is uploaded within 5 s of reconnecting', async () => {
  const app = await driveOffline(2_000);
  app.server.respond('POST /sos/:id/points', async () => {
    await new Promise((resolve) => setTimeout(resolve, MOBILE_ROUND_TRIP_MS));
    return buildSuccess();
  });
  await runAndFlush();

  await app.setOnline(true);
  await advanceTime(5_000);

  expect(app.server.listRequests('POST /sos/:id/points')).toHaveLength(
    2_000 / SOS_POINT_BATCH_SIZE,
  );
  expect(app.listUploadedPoints().at(-1)?.sequenceNumber).toBe(1_999);
  expect(useSosStore.getState().unsentTrail).toEqual([]);
});
