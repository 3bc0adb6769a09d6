import { z } from 'zod';

import type { Group } from '@/api/generated';
import type { Storage } from '@/services/storage/createStorage';
import { getUserId } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';
import { convertToMs } from '@/utils/time';

import { groupSchema } from './groupSchema';

const GROUP_FORMAT = { key: 'groups', version: 1, schema: groupSchema };
const UPDATED_AT_FORMAT = { key: 'groupsUpdatedAtMs', version: 1, schema: z.number() };

function getOwnJoinTimeMs(group: Group): number {
  return convertToMs(group.members.find(({ userId }) => userId === getUserId())?.joinedAt ?? 0);
}

/** Keeps the cached groups on disk, one key each. */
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

    writeChanges(previousGroups: Group[], groups: Group[]) {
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
