import type { Session } from '@/api/generated';
import { buildTime, buildUser } from './builders';

/** The session of the phone under test. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: buildUser().sessionId,
    deviceName: 'Pixel 8',
    createdAt: buildTime(),
    lastUsedAt: buildTime(),
    isMainPhone: true,
    ...overrides,
  };
}
