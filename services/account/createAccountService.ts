import { format } from 'date-fns/format';

import * as api from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import type { SessionService } from '@/services/session/createSessionService';
import { assertNoActiveSos } from '@/services/sos/sosGuard';
import { usePhonesStore } from '@/store/phonesStore';
import { useSessionStore } from '@/store/sessionStore';
import { raiseToast } from '@/store/toastStore';
import { logError } from '@/utils/errors';
import { MINUTE_MS } from '@/utils/time';

/** A photo or an export is far larger than any other request. */
const TRANSFER_TIMEOUT_MS = MINUTE_MS;

export function createAccountService(
  { adapters, client, events, lifecycle }: ServiceContext,
  session: SessionService,
) {
  /** Never rejects: a failure sets `hasFetchFailed` and keeps the previous list. */
  async function refreshPhones() {
    usePhonesStore.setState({ isFetching: true });
    try {
      const { data } = await api.listSessions({ client });
      usePhonesStore.setState({
        sessions: data.sessions,
        isFetching: false,
        hasFetchFailed: false,
      });
    } catch (error) {
      logError('Listing the sessions', error);
      usePhonesStore.setState({ isFetching: false, hasFetchFailed: true });
    }
  }

  events.on('account', async ({ newSession }) => {
    if (newSession && newSession.id !== useSessionStore.getState().user?.sessionId) {
      raiseToast({
        tone: 'info',
        message: `New sign-in on ${newSession.deviceName}. Not you? Sign it out in Settings.`,
      });
    }
    await refreshPhones();
  });
  lifecycle.on('refetch', async () => {
    const { sessions, hasFetchFailed } = usePhonesStore.getState();
    if (sessions || hasFetchFailed) await refreshPhones();
  });
  lifecycle.on('sessionEnd', () => usePhonesStore.setState(usePhonesStore.getInitialState()));
  // An export holds every stored location of the account.
  lifecycle.on('sessionEnd', () => adapters.share.removeSharedFiles());

  return {
    refreshPhones,

    async signOutPhone(sessionId: string) {
      assertNoActiveSos();
      await api.revokeSession({ client, path: { id: sessionId } });
      await Promise.all([refreshPhones(), session.refreshUser()]);
    },

    async setMainPhone(sessionId: string) {
      await api.setMainSession({ client, path: { id: sessionId } });
      await Promise.all([refreshPhones(), session.refreshUser()]);
    },

    /** Opens the photo picker and uploads the choice. Does nothing if the user cancels. */
    async choosePhoto() {
      // React Native's FormData takes a `{ uri, name, type }` file wherever the DOM's takes a Blob.
      const photo = (await adapters.photo.pickPhoto()) as Blob | null;
      if (!photo) return;
      const formData = new FormData();
      formData.append('photo', photo);
      const { data } = await api.setPhoto({
        client,
        body: { photo },
        // The generated serializer would turn React Native's file into JSON text.
        bodySerializer: () => formData,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      session.setUser(data);
    },

    async removePhoto() {
      session.setUser((await api.removePhoto({ client })).data);
    },

    async shareExport() {
      const { data } = await api.exportMe({ client, timeout: TRANSFER_TIMEOUT_MS });
      await adapters.share.shareFile({
        name: `porchlight-${format(data.exportedAt, 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
        encoding: 'utf8',
      });
    },
  };
}
