import { seedDemo } from './demo/seedDemo';
import { buildServer, startMailAndPush, startServer } from './stack/backend';
import { createDatabase } from './stack/database';
import { DEV_PORTS, getLocalUrl, PHONE_METRO_PORT } from './stack/ports';
import { requireFreePorts, requireGo, requireRedis } from './stack/prerequisites';
import { EXPO_ENVIRONMENT, runMain, startProcess, waitForUrl } from './stack/processes';

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/porchlight_dev?sslmode=disable';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';
const lanApiUrl = process.env.EXPO_PUBLIC_API_URL;

runMain(async () => {
  requireGo();
  await requireRedis(REDIS_URL);
  await requireFreePorts([...Object.values(DEV_PORTS), PHONE_METRO_PORT]);
  await createDatabase(DATABASE_URL, { shouldDropExisting: process.argv.includes('--reset') });

  const apiUrl = getLocalUrl(DEV_PORTS.api);
  const inboxUrl = getLocalUrl(DEV_PORTS.inbox);
  const previewUrl = getLocalUrl(DEV_PORTS.preview);

  const preview = startProcess(
    'preview',
    ['expo', 'start', './dev', `--port=${DEV_PORTS.preview}`],
    EXPO_ENVIRONMENT,
  );
  startProcess('metro', ['expo', 'start', '--dev-client', `--port=${PHONE_METRO_PORT}`], {
    ...EXPO_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: lanApiUrl ?? apiUrl,
  });
  await Promise.all([buildServer(), startMailAndPush(DEV_PORTS)]);
  await startServer(DEV_PORTS, {
    DATABASE_URL,
    REDIS_URL,
    JOB_QUEUE_NAME: 'porchlight-dev',
    // The server is reachable from the network only when a phone has been given its address.
    ...(lanApiUrl && { LISTEN_ADDRESS: `:${DEV_PORTS.api}` }),
  });
  await seedDemo({ apiUrl, inboxUrl }, DATABASE_URL);
  await waitForUrl(preview, previewUrl);

  console.log(`
  Porchlight is running. Ctrl-C stops it.

  Preview     ${previewUrl}
  Mail inbox  ${inboxUrl}
  API         ${apiUrl}
  Metro       ${getLocalUrl(PHONE_METRO_PORT)} (for a development build)
`);
});
