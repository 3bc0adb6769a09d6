// Starts what the browser tests run against: two server instances on a new database, the mail
// inbox, the push relay's stand-in, and a production build of the preview.
import { buildServer, startMailAndPush, startServer } from '@/dev/stack/backend';
import { createDatabase } from '@/dev/stack/database';
import { requireFreePorts, requireGo, requireRedis } from '@/dev/stack/prerequisites';
import { EXPO_ENVIRONMENT, runMain, runProcess, startProcess } from '@/dev/stack/processes';
import {
  DATABASE_URL,
  REDIS_URL,
  SHORT_CHECK_TIMEOUT_SECONDS,
  SHORT_TIMEOUT_API_PORT,
  TEST_PORTS,
} from './addresses';

const SERVER_SETTINGS = { DATABASE_URL, REDIS_URL, JOB_QUEUE_NAME: 'porchlight-browser-test' };

runMain(async () => {
  requireGo();
  await requireRedis(REDIS_URL);
  await requireFreePorts([...Object.values(TEST_PORTS), SHORT_TIMEOUT_API_PORT]);
  await createDatabase(DATABASE_URL, { shouldDropExisting: true });
  await Promise.all([
    buildServer(),
    startMailAndPush(TEST_PORTS),
    runProcess('preview', ['expo', 'export', '--platform=web', './dev'], EXPO_ENVIRONMENT),
  ]);

  await startServer(TEST_PORTS, SERVER_SETTINGS);
  await startServer(
    { ...TEST_PORTS, api: SHORT_TIMEOUT_API_PORT },
    { ...SERVER_SETTINGS, LOCATION_CHECK_TIMEOUT: `${SHORT_CHECK_TIMEOUT_SECONDS}s` },
  );
  // Playwright waits for this port, so it opens last.
  startProcess(
    'preview',
    ['expo', 'serve', './dev/dist', `--port=${TEST_PORTS.preview}`],
    EXPO_ENVIRONMENT,
  );
});
