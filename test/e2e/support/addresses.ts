import { replaceDatabaseName } from '@/dev/stack/database';
import { getLocalUrl, type StackPorts } from '@/dev/stack/ports';

export const TEST_PORTS: StackPorts = {
  api: 18080,
  smtp: 11025,
  inbox: 11080,
  pushRelay: 18088,
  preview: 18082,
};

/** A second instance on the same database, whose location checks expire quickly. */
export const SHORT_TIMEOUT_API_PORT = 18081;
export const SHORT_CHECK_TIMEOUT_SECONDS = 15;

export const API_URL = getLocalUrl(TEST_PORTS.api);
export const INBOX_URL = getLocalUrl(TEST_PORTS.inbox);
export const PREVIEW_URL = getLocalUrl(TEST_PORTS.preview);

export const DATABASE_URL = replaceDatabaseName(
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable',
  'porchlight_browser_test',
);
export const REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379';
