import { takeToasts } from '@/store/toastStore';
import { GROUP_ID, MAYA } from '@/test/builders';
import { checkIn } from '@/test/checkIn';
import { buildFailure, createHeldResponse } from '@/test/fakeHttpServer';
import {
  listQueuedTypes,
  listSentPlaceLabels,
  listStoredEntryKeys,
  listWrites,
} from '@/test/queueInspection';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { startSosApp, type SosTestApp } from '@/test/startSosApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

let app: SosTestApp;
beforeEach(async () => {
  app = await startSosApp();
});

describe('durability', () => {
  test('stores an entry before sending it', async () => {
    let storedAtSendCount = 0;
    app.server.respondOnce('POST /checkins', () => {
      storedAtSendCount = listStoredEntryKeys(app).length;
      return 'timeout';
    });

    await checkIn(app);

    expect(storedAtSendCount).toBe(1);
  });

  test('removes an entry from storage once the server has answered', async () => {
    await checkIn(app);

    expect(listStoredEntryKeys(app)).toEqual([]);
  });

  test('sends entries in their original order after a restart', async () => {
    const labels = Array.from({ length: 12 }, (_, index) => `Stop ${index}`);
    await app.setOnline(false);
    for (const label of labels) await checkIn(app, { placeLabel: label });

    await app.restart();
    await app.setOnline(true);

    expect(listSentPlaceLabels(app)).toEqual(labels);
  });

  test('skips a corrupt stored entry and sends the others', async () => {
    await app.setOnline(false);
    await checkIn(app, { placeLabel: 'First' });
    await checkIn(app, { placeLabel: 'Second' });
    const warn = jest.mocked(console.warn).mockImplementation(() => {});

    await app.restart(() =>
      app.adapters.storage.items.set(listStoredEntryKeys(app)[0] ?? '', '{"ver'),
    );
    await app.setOnline(true);

    expect(listSentPlaceLabels(app)).toEqual(['Second']);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('Reading "queue" failed'));
  });
});

describe('order', () => {
  test('sends one entry at a time', async () => {
    app.server.respond('POST /checkins', createHeldResponse().responder);

    await checkIn(app, { placeLabel: 'First' });
    await checkIn(app, { placeLabel: 'Second' });

    expect(listSentPlaceLabels(app)).toEqual(['First']);
  });

  test('sends an SOS and its points before an earlier check-in, whose refusal blocks nothing', async () => {
    app.server.respondOnce('POST /checkins', buildFailure(404, 'not_found'));
    await app.setOnline(false);
    await checkIn(app, { placeLabel: 'Left group' });
    await app.holdSos();
    await app.deliverFixesAtOnce(2);
    await checkIn(app, { placeLabel: 'Later' });

    await app.setOnline(true);

    expect(listWrites(app)).toEqual(['sos', 'points', 'checkins', 'checkins']);
    expect(takeToasts().map(({ tone }) => tone)).toEqual(['error', 'success']);
    expect(listQueuedTypes()).toEqual([]);
  });

  test('does not make an SOS wait for a hanging check-in', async () => {
    app.server.respondOnce('POST /checkins', 'timeout');
    await checkIn(app);

    await app.holdSos();

    expect(listWrites(app)).toEqual(['checkins', 'sos', 'checkins']);
  });

  test('does not make a cancel wait for the hanging start that it removed', async () => {
    app.server.respondOnce('POST /sos', 'timeout');
    await app.holdSos();

    await runAndFlush(() => app.services.sos.cancelWithoutPin('mistake'));

    expect(listWrites(app)).toEqual(['sos', 'cancel']);
  });
});

describe('expiry', () => {
  async function queueNudge() {
    await app.setOnline(false);
    await runAndFlush(() => app.services.nudges.sendNudge(GROUP_ID, MAYA.userId));
    takeToasts();
  }

  test('removes a nudge with a message after 5 minutes, even behind a failing entry', async () => {
    await app.setOnline(false);
    await checkIn(app);
    await queueNudge();

    await advanceTime(5 * MINUTE_MS - 1);
    expect(listQueuedTypes()).toEqual(['checkIn', 'nudge']);
    await advanceTime(30 * SECOND_MS);

    expect(listQueuedTypes()).toEqual(['checkIn']);
    expect(takeToasts()).toMatchObject([
      { tone: 'error', message: expect.stringContaining('Maya') },
    ]);
  });

  test('does not send a nudge that expired while the app was closed', async () => {
    await queueNudge();

    await app.restart(() => jest.setSystemTime(Date.now() + 6 * MINUTE_MS));
    await app.setOnline(true);

    expect(listWrites(app)).toEqual([]);
  });
});
