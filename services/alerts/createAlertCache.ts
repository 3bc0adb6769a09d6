import { isRefusal } from '@/api/apiError';
import { getSosAlert, listActiveSosAlerts, type SosPoint } from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import {
  createSnapshotSync,
  type RefetchOptions,
  type Update,
} from '@/services/sync/createSnapshotSync';
import {
  selectActiveAlerts,
  selectNewestPoint,
  selectTrail,
  useAlertsStore,
  type AlertsState,
} from '@/store/alertsStore';
import { isSignedIn } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';
import { hasSequenceGap } from '@/utils/trail';

import { ALERT_CACHE_FORMAT } from './alertFormats';
import { addPoints, putAlert, removeAlert, removeTrail } from './alertUpdates';
import { notifyAlertChange } from './notifyAlertChange';

/** Keeps the alerts store in step with the server, and its active alerts on disk. */
export function createAlertCache(context: ServiceContext) {
  const { adapters, client, groupCache, lifecycle, storage } = context;
  const storedAlerts = storage.defineValue(ALERT_CACHE_FORMAT);
  const sync = createSnapshotSync(useAlertsStore.getState, (state) => {
    // A 401 can end the session between a response and its update.
    if (isSignedIn()) commitState(state);
  });
  /** The alerts that a screen shows. Only their trails are fetched in full. */
  const watchers = new Set<{ sosId: string }>();

  const isWatched = (sosId: string) => [...watchers].some((watcher) => watcher.sosId === sosId);

  function commitState(nextState: AlertsState): void {
    // The sender may remove an ended trail, and only a watched alert would hear of that.
    const state = nextState.cancelledSosIds
      .filter((sosId) => !isWatched(sosId))
      .reduce(removeTrail, nextState);
    const previousAlertsById = useAlertsStore.getState().alertsById;
    useAlertsStore.setState(state);
    for (const alert of Object.values(state.alertsById)) {
      notifyAlertChange(adapters, alert, previousAlertsById[alert.id]);
    }
    const alerts = selectActiveAlerts(state).map((alert) => ({
      ...alert,
      points: selectTrail(state, alert.id).slice(-1),
    }));
    runDetached('Caching alerts', storedAlerts.write(alerts));
  }

  async function loadAlert(sosId: string): Promise<Update<AlertsState>> {
    try {
      const { data: alert } = await getSosAlert({ client, path: { id: sosId } });
      return (state) => putAlert(removeTrail(state, sosId), alert);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      return (state) => removeAlert(state, sosId);
    }
  }

  /** Reads the alert with its trail. An alert that the user may no longer see is removed. */
  function refreshAlert(sosId: string, options?: RefetchOptions): Promise<void> {
    return sync.refetch(sosId, () => loadAlert(sosId), options);
  }

  function refreshOnGap(sosId: string, firstNewPoint: SosPoint | undefined): void {
    const trail = selectTrail(useAlertsStore.getState(), sosId);
    if (isWatched(sosId) && firstNewPoint && hasSequenceGap(trail, firstNewPoint)) {
      runDetached('Refetching the trail', refreshAlert(sosId));
    }
  }

  async function refreshActiveAlerts(options?: RefetchOptions): Promise<void> {
    let unlistedIds: string[] = [];
    async function loadActiveAlerts(): Promise<Update<AlertsState>> {
      const knownIds = selectActiveAlerts(useAlertsStore.getState()).map((alert) => alert.id);
      const { alerts } = (await listActiveSosAlerts({ client })).data;
      unlistedIds = knownIds.filter((id) => !alerts.some((alert) => alert.id === id));
      alerts.forEach((alert) => refreshOnGap(alert.id, alert.points[0]));
      return (state) => alerts.reduce(putAlert, state);
    }
    await sync.refetch('active', loadActiveAlerts, options);
    // Only the alert itself says whether it has ended or the user has left its groups.
    await Promise.all(unlistedIds.map((sosId) => refreshAlert(sosId)));
  }

  function moveGroupPins(sosId: string): void {
    const state = useAlertsStore.getState();
    const alert = state.alertsById[sosId];
    const point = selectNewestPoint(state, sosId);
    if (!alert || !point) return;
    const { lat, lng, accuracyM, at } = point;
    for (const groupId of alert.groupIds) {
      groupCache.movePin({ groupId, userId: alert.userId, lat, lng, accuracyM, at, source: 'sos' });
    }
  }

  lifecycle.on('restore', async () => {
    const alerts = (await storedAlerts.read()) ?? [];
    useAlertsStore.setState((state) => alerts.reduce(putAlert, state));
  });
  lifecycle.on('sessionEnd', () => commitState(useAlertsStore.getInitialState()));

  return {
    applyUpdate: sync.applyUpdate,
    moveGroupPins,
    refreshAlert,
    refreshActiveAlerts,

    async refreshAll(options?: RefetchOptions): Promise<void> {
      await Promise.all([
        refreshActiveAlerts(options),
        ...[...watchers].map((watcher) => refreshAlert(watcher.sosId)),
      ]);
    },

    applyPoints(sosId: string, points: SosPoint[]): void {
      refreshOnGap(sosId, points[0]);
      sync.applyUpdate((state) => addPoints(state, sosId, points));
      moveGroupPins(sosId);
    },

    /** Keeps the alert's trail complete until the returned function is called. */
    watchAlert(sosId: string): () => void {
      const watcher = { sosId };
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
        commitState(useAlertsStore.getState());
      };
    },
  };
}
