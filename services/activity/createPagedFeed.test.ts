import { useActivityFeedStore } from '@/store/activityStore';
import { buildActivityEntry, buildCheckIn } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';

const PAGE_SIZE = 2;

let app: TestApp;
/** The server's entries, newest first. */
let entryIds: string[];

const listLoadedIds = () => useActivityFeedStore.getState().items.map(({ id }) => id);
const countRequests = () => app.server.listRequests('GET /activity').length;

/** Has two of three pages loaded. */
beforeEach(async () => {
  app = await startApp();
  entryIds = ['f', 'e', 'd', 'c', 'b', 'a'];
  app.server.respond('GET /activity', ({ query }) => {
    const startIndex = entryIds.indexOf(query.cursor ?? '') + 1;
    const ids = entryIds.slice(startIndex, startIndex + PAGE_SIZE);
    const nextCursor = startIndex + PAGE_SIZE < entryIds.length ? ids.at(-1) : null;
    return buildSuccess({ entries: ids.map((id) => buildActivityEntry({ id })), nextCursor });
  });
  await runAndFlush(app.services.activity.everything.watch);
  await runAndFlush(app.services.activity.everything.loadNextPage);
});

function receiveCheckIns(...ids: string[]) {
  entryIds.unshift(...ids);
  return app.emitEvent('checkin', buildCheckIn());
}

test('a check-in reloads the first page only', async () => {
  const requestCountBefore = countRequests();

  await receiveCheckIns('g');

  expect(countRequests()).toBe(requestCountBefore + 1);
});

test('a check-in keeps the older pages, and paging continues after them', async () => {
  await receiveCheckIns('g');

  await runAndFlush(app.services.activity.everything.loadNextPage);

  expect(listLoadedIds()).toEqual(entryIds);
});

test('more new entries than a page holds leave no gap', async () => {
  await receiveCheckIns('i', 'h', 'g');

  expect(listLoadedIds()).toEqual(['i', 'h', 'g', 'f']);
});

test('a check-in repeats a full reload that failed', async () => {
  app.server.respondOnce('GET /activity', 'networkError');
  entryIds = entryIds.filter((id) => id !== 'd');
  await runAndFlush(app.services.activity.everything.refresh);

  await receiveCheckIns('g');

  expect(listLoadedIds()).not.toContain('d');
});
