import { isRefusal } from '@/api/apiError';
import * as api from '@/api/generated';
import type { Group } from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import { assertNoActiveSos } from '@/services/sos/sosGuard';
import { useGroupsStore } from '@/store/groupsStore';
import { getUserId } from '@/store/sessionStore';
import { inviteCodeSchema } from '@/utils/codes';
import { groupNameSchema } from '@/utils/text';

import { updateMatching } from './groupUpdates';

/** Every method needs the server's answer, and rejects if there is none. */
export function createGroupsService({ adapters, client, groupCache, lifecycle }: ServiceContext) {
  /** A retry reuses the id of the attempt whose response may have been lost. */
  const unconfirmedGroupIdsByName = new Map<string, string>();
  lifecycle.on('signOut', () => unconfirmedGroupIdsByName.clear());

  /** Takes only the group's own fields, since events may have made its members newer. */
  async function applySettings(request: Promise<{ data: Group }>): Promise<Group> {
    const { data } = await request;
    const { name, inviteCode, inviteCodeExpiresAt, isTimeoutShareEnabled } = data;
    const settings = { name, inviteCode, inviteCodeExpiresAt, isTimeoutShareEnabled };
    groupCache.updateGroup(data.id, (group) => ({ ...group, ...settings }));
    return data;
  }

  function setTimeoutShareEnabled(id: string, isTimeoutShareEnabled: boolean) {
    return applySettings(
      api.updateGroup({ client, path: { id }, body: { isTimeoutShareEnabled } }),
    );
  }

  return {
    setTimeoutShareEnabled,

    refresh() {
      if (useGroupsStore.getState().loadStatus === 'failed') {
        useGroupsStore.setState({ loadStatus: 'loading' });
      }
      return groupCache.refetchAll();
    },

    async createGroup(input: { name: string; isTimeoutShareEnabled?: boolean }): Promise<Group> {
      const { isTimeoutShareEnabled = true } = input;
      const name = groupNameSchema.parse(input.name);
      const id = unconfirmedGroupIdsByName.get(name) ?? adapters.crypto.createUuid();
      unconfirmedGroupIdsByName.set(name, id);

      const { data } = await api.createGroup({ client, body: { id, name, isTimeoutShareEnabled } });
      groupCache.addGroup(data);
      // A repeat returns the first result, and the user may have changed the switch since then.
      const group =
        data.isTimeoutShareEnabled === isTimeoutShareEnabled
          ? data
          : await setTimeoutShareEnabled(data.id, isTimeoutShareEnabled);
      unconfirmedGroupIdsByName.delete(name);
      return group;
    },

    async joinGroup(input: {
      inviteCode: string;
      isTimeoutShareEnabled?: boolean;
    }): Promise<Group> {
      const body = { ...input, inviteCode: inviteCodeSchema.parse(input.inviteCode) };
      const { data } = await api.joinGroup({ client, body });
      groupCache.addGroup(data);
      return data;
    },

    async renameGroup(id: string, name: string) {
      const body = { name: groupNameSchema.parse(name) };
      return applySettings(api.updateGroup({ client, path: { id }, body }));
    },

    /** Replaces the code only if it has expired. */
    renewInviteCode: (id: string) => applySettings(api.renewInviteCode({ client, path: { id } })),

    replaceInviteCode: (id: string) =>
      applySettings(api.replaceInviteCode({ client, path: { id } })),

    async leaveGroup(id: string) {
      assertNoActiveSos({ allowsLostContact: true });
      try {
        await api.leaveGroup({ client, path: { id } });
      } catch (error) {
        // A retry after a lost response finds that the user has already left.
        if (!isRefusal(error, 'not_found')) throw error;
      }
      groupCache.removeGroup(id);
    },

    /** Erases the user's pins and stored coordinates from every group. */
    async removeMyLocations() {
      assertNoActiveSos();
      await api.removeLocations({ client });
      for (const { id } of useGroupsStore.getState().groups) {
        groupCache.updateGroup(id, (group) => ({
          ...group,
          members: updateMatching(
            group.members,
            ({ userId }) => userId === getUserId(),
            (member) => ({ ...member, lastLocation: null }),
          ),
        }));
      }
    },
  };
}
