// Each builder returns a valid record, with times relative to the current (possibly fake) clock.
import type { LocationFix } from '@/adapters/types';
import type * as api from '@/api/generated';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

/** The signed-in user. */
export const SAM: api.Person = { userId: 'user-sam', displayName: 'Sam', photoId: null };
export const MAYA: api.Person = { userId: 'user-maya', displayName: 'Maya', photoId: null };
export const LEO: api.Person = { userId: 'user-leo', displayName: 'Leo', photoId: null };

export const GROUP_ID = 'group-flat';
const POSITION = { lat: -34.9, lng: -56.16, accuracyM: 12 };

/** Returns the ISO timestamp `offsetMs` from now. */
export function buildTime(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

function defineBuilder<Value>(createDefaults: () => NoInfer<Value>) {
  return (overrides: Partial<Value> = {}): Value => ({ ...createDefaults(), ...overrides });
}

export const buildUser = defineBuilder<api.User>(() => ({
  id: SAM.userId,
  email: 'sam@example.com',
  displayName: SAM.displayName,
  photoId: null,
  pinSalt: null,
  pinLockedUntil: null,
  createdAt: buildTime(-30 * DAY_MS),
  sessionId: 'session-1',
  isMainPhone: true,
}));

/** The session of the phone under test. */
export const buildSession = defineBuilder<api.Session>(() => ({
  id: buildUser().sessionId,
  deviceName: 'Pixel 8',
  createdAt: buildTime(),
  lastUsedAt: buildTime(),
  isMainPhone: true,
}));

export const buildMember = defineBuilder<api.Member>(() => ({
  ...MAYA,
  joinedAt: buildTime(-7 * DAY_MS),
  safetyStatus: 'ok',
  lastCheckInAt: null,
  lastCheckInPlaceLabel: null,
  lastCheckTimedOutAt: null,
  lastLocation: null,
}));

/** "Flat 4", with Sam and Maya. */
export const buildGroup = defineBuilder<api.Group>(() => ({
  id: GROUP_ID,
  name: 'Flat 4',
  inviteCode: 'K7M2QX',
  inviteCodeExpiresAt: buildTime(7 * DAY_MS),
  createdAt: buildTime(-7 * DAY_MS),
  isTimeoutShareEnabled: true,
  members: [buildMember(SAM), buildMember(MAYA)],
  locationChecks: [],
  nudges: [],
}));

export const buildLastLocation = defineBuilder<api.LastLocation>(() => ({
  ...POSITION,
  groupId: GROUP_ID,
  userId: MAYA.userId,
  at: buildTime(),
  source: 'check_in',
}));

/** Maya's, without location. */
export const buildCheckIn = defineBuilder<api.CheckIn>(() => ({
  id: 'check-in-1',
  groupId: GROUP_ID,
  userId: MAYA.userId,
  kind: 'manual',
  lat: null,
  lng: null,
  accuracyM: null,
  placeLabel: null,
  requesterId: null,
  createdAt: buildTime(),
}));

/** Maya's pending check on Sam. */
export const buildLocationCheck = defineBuilder<api.LocationCheck>(() => ({
  id: 'check-1',
  groupId: GROUP_ID,
  requesterId: MAYA.userId,
  targetId: SAM.userId,
  state: 'pending',
  outcome: 'none',
  createdAt: buildTime(),
  expiresAt: buildTime(5 * MINUTE_MS),
  resolvedAt: null,
  resolvedCheckInId: null,
}));

/** From Maya to Sam. */
export const buildNudge = defineBuilder<api.Nudge>(() => ({
  id: 'nudge-1',
  groupId: GROUP_ID,
  fromId: MAYA.userId,
  toId: SAM.userId,
  createdAt: buildTime(),
}));

/** Maya's active alert, which Sam received. */
export const buildSosAlert = defineBuilder<api.SosAlert>(() => ({
  ...MAYA,
  id: 'sos-1',
  groupIds: [GROUP_ID],
  state: 'active',
  startedAt: buildTime(),
  alertedAt: buildTime(),
  cancelledAt: null,
  points: [],
  recipients: [SAM],
  receipts: [],
}));

export const buildSosPoint = defineBuilder<api.SosPoint>(() => ({
  ...POSITION,
  sequenceNumber: 0,
  batteryPercent: 80,
  at: buildTime(),
}));

export const buildActivityEntry = defineBuilder<api.ActivityEntry>(() => ({
  id: 'activity-1',
  type: 'check_in',
  at: buildTime(),
  actor: MAYA,
  groupIds: [GROUP_ID],
}));

export const buildLocationShare = defineBuilder<api.LocationShare>(() => ({
  id: 'share-1',
  cause: 'check_in',
  at: buildTime(),
  groupNames: ['Flat 4'],
}));

export const buildConfig = defineBuilder<api.ServerConfig>(() => ({
  isPushEnabled: true,
  locationCheckTimeoutSeconds: 300,
  streetTiles: null,
}));

export const buildFix = defineBuilder<LocationFix>(() => ({
  ...POSITION,
  capturedAtMs: Date.now(),
}));
