import { z } from 'zod';

import type { Group } from '@/api/generated';
import type { Storage } from '@/services/storage/createStorage';
import { getUserId } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';
import { findMember } from '@/utils/members';
import { convertToMs } from '@/utils/time';

import { groupSchema } from './groupSchema';

const GROUP_FORMAT = { key: 'groups', version: 1, schema: groupSchema };
const UPDATED_AT_FORMAT = { key: 'groupsUpdatedAtMs', version: 1, schema: z.number() };

/**
 * A member, check or nudge takes about 500 bytes, so the cache stays near 1 MB. Android gives
 * AsyncStorage 6 MB in all, and an offline SOS needs the rest.
 */
const MAX_STORED_RECORD_COUNT = 2_000;

function countRecords({ members, locationChecks, nudges }: Group): number {
  return members.length + locationChecks.length + nudges.length;
}

/** Returns the groups that fit in MAX_STORED_RECORD_COUNT, taking the smallest first. */
function selectStoredGroups(groups: Group[]): Group[] {
  let recordCount = 0;
  return [...groups]
    .sort((first, second) => countRecords(first) - countRecords(second))
    .filter((group) => {
      recordCount += countRecords(group);
      return recordCount <= MAX_STORED_RECORD_COUNT;
    });
}

function getOwnJoinTimeMs(group: Group): number {
  return convertToMs(findMember(group, getUserId())?.joinedAt ?? 0);
}

/** Keeps the cached groups on disk, one key each. A group that does not fit is in memory only. */
export function createGroupStorage(storage: Storage) {
  const storedGroups = storage.defineCollection(GROUP_FORMAT);
  const storedUpdatedAt = storage.defineValue(UPDATED_AT_FORMAT);

  async function writeGroup(group: Group) {
    try {
      await storedGroups.write(group.id, group);
    } catch (error) {
      // The previous copy may hold a pin that has since been removed.
      await storedGroups.remove([group.id]);
      throw error;
    }
  }

  return {
    async read() {
      const groups = await storedGroups.readAll();
      groups.sort((first, second) => getOwnJoinTimeMs(first) - getOwnJoinTimeMs(second));
      return { groups, updatedAtMs: await storedUpdatedAt.read() };
    },

    writeChanges(previousCache: Group[], nextCache: Group[]) {
      const previousGroups = selectStoredGroups(previousCache);
      const groups = selectStoredGroups(nextCache);
      const removedIds = previousGroups
        .map(({ id }) => id)
        .filter((id) => !groups.some((group) => group.id === id));
      const changedGroups = groups.filter((group) => !previousGroups.includes(group));
      runDetached(
        'Storing the groups',
        Promise.all([storedGroups.remove(removedIds), ...changedGroups.map(writeGroup)]),
      );
    },

    writeUpdatedAt(updatedAtMs: number | null) {
      runDetached(
        'Storing the cache time',
        updatedAtMs === null ? storedUpdatedAt.remove() : storedUpdatedAt.write(updatedAtMs),
      );
    },
  };
}
