import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getLocalUrl, type StackPorts } from './ports';
import { runProcess, startProcess, waitForUrl } from './processes';
import { startPushRelay } from './pushRelay';

const SERVER_BINARY_PATH = path.resolve('build/porchlight');
const JWT_SECRET_PATH = 'build/jwt-secret';

/** The secret is kept, so that phones stay signed in across restarts. */
function getJwtSecret(): string {
  if (!existsSync(JWT_SECRET_PATH)) {
    mkdirSync(path.dirname(JWT_SECRET_PATH), { recursive: true });
    writeFileSync(JWT_SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(JWT_SECRET_PATH, 'utf8');
}

export function buildServer(): Promise<void> {
  return runProcess('go', [
    'go',
    '-C',
    'server',
    'build',
    '-o',
    SERVER_BINARY_PATH,
    './cmd/porchlight',
  ]);
}

/** Starts the local mail inbox and the push relay's stand-in. */
export async function startMailAndPush(ports: StackPorts): Promise<void> {
  startPushRelay(ports.pushRelay);
  const inbox = startProcess('mail', [
    'maildev',
    '--silent',
    '--ip=127.0.0.1',
    `--smtp=${ports.smtp}`,
    `--web=${ports.inbox}`,
  ]);
  await waitForUrl(inbox, `${getLocalUrl(ports.inbox)}/healthz`);
}

/** Starts one server instance, which migrates its database. `settings` override the defaults. */
export async function startServer(ports: StackPorts, settings: Record<string, string>) {
  const server = startProcess('server', [SERVER_BINARY_PATH], {
    LISTEN_ADDRESS: `127.0.0.1:${ports.api}`,
    JWT_SECRET: getJwtSecret(),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_TLS: 'none',
    MAIL_FROM: 'porchlight@example.com',
    PUSH_RELAY_URL: `http://127.0.0.1:${ports.pushRelay}`,
    MAP_ARCHIVE_PATH: 'dev/map/montevideo.pmtiles',
    ALLOWED_ORIGINS: getLocalUrl(ports.preview),
    AUTH_REQUESTS_PER_IP_PER_HOUR: '100000',
    LOG_LEVEL: 'warn',
    ...settings,
  });
  await waitForUrl(server, `${getLocalUrl(ports.api)}/readyz`);
}
