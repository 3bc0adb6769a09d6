import { z } from 'zod';

import type { Group } from '@/api/generated';

const lastLocationSchema = z.object({
  groupId: z.string(),
  userId: z.string(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  at: z.string(),
  source: z.enum(['check_in', 'location_check', 'sos']),
});

const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoId: z.string().nullable(),
  joinedAt: z.string(),
  safetyStatus: z.enum(['sos', 'pending_check', 'no_answer', 'ok']),
  lastCheckInAt: z.string().nullable(),
  lastCheckInPlaceLabel: z.string().nullable(),
  lastCheckTimedOutAt: z.string().nullable(),
  lastLocation: lastLocationSchema.nullable(),
});

const locationCheckSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  requesterId: z.string(),
  targetId: z.string(),
  state: z.enum(['pending', 'answered', 'timed_out', 'cancelled']),
  outcome: z.enum(['none', 'waiting', 'location_shared', 'no_location']),
  createdAt: z.string(),
  expiresAt: z.string(),
  resolvedAt: z.string().nullable(),
  resolvedCheckInId: z.string().nullable(),
});

const nudgeSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  fromId: z.string(),
  toId: z.string(),
  createdAt: z.string(),
});

/** The stored format of a group. A change to the API's `Group` fails the type check here. */
export const groupSchema: z.ZodType<Group> = z.object({
  id: z.string(),
  name: z.string(),
  inviteCode: z.string(),
  inviteCodeExpiresAt: z.string(),
  createdAt: z.string(),
  isTimeoutShareEnabled: z.boolean(),
  members: z.array(memberSchema),
  locationChecks: z.array(locationCheckSchema),
  nudges: z.array(nudgeSchema),
});
