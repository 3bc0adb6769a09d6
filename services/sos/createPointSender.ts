import type { LocationFix } from '@/adapters/types';
import { isInternalError, isRefusal } from '@/api/apiError';
import { addSosPoints, type SosPoint } from '@/api/generated';
import { SOS_POINT_BATCH_SIZE } from '@/constants/sos';
import type { AlertsService } from '@/services/alerts/createAlertsService';
import { selectEntries, type RequestOptions } from '@/services/queue/queueTypes';
import type { ServiceContext } from '@/services/serviceContext';
import { useQueueStore } from '@/store/queueStore';
import { getLocalSos, useSosStore, type UnsentPoint } from '@/store/sosStore';
import { logError, runLogged } from '@/utils/errors';
import { convertToMs } from '@/utils/time';
import { mergeTrail } from '@/utils/trail';

import { getTracking, type TrackingRepository } from './createTrackingRepository';
import { filterFixes } from './pointFilter';
import { SOS_POINTS_KIND, SOS_START_KIND, type PointRow, type QueuedPoints } from './sosFormats';

/** Six decimals resolve 11 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

const roundCoordinate = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

function encodePoint(point: UnsentPoint, batteryPercent: number | null): PointRow {
  return [
    point.sequenceNumber,
    roundCoordinate(point.lat),
    roundCoordinate(point.lng),
    point.accuracyM === null ? null : Math.ceil(point.accuracyM),
    batteryPercent,
    point.capturedAtMs,
  ];
}

function decodePoint(row: PointRow, sequenceOffset: number): SosPoint {
  const [index, lat, lng, accuracyM, batteryPercent, capturedAtMs] = row;
  const at = new Date(capturedAtMs).toISOString();
  return { sequenceNumber: sequenceOffset + index, lat, lng, accuracyM, batteryPercent, at };
}

function mergeBatches(last: QueuedPoints, next: QueuedPoints): QueuedPoints | null {
  const rows = [...last.rows, ...next.rows];
  return rows.length <= SOS_POINT_BATCH_SIZE ? { ...last, rows } : null;
}

type Dependencies = { alerts: AlertsService; repository: TrackingRepository };

/** Turns fixes into queued points, and uploads them to the alert of this phone's SOS. */
export function createPointSender(context: ServiceContext, { alerts, repository }: Dependencies) {
  const { clock, lifecycle, queue } = context;

  function convertToServerTime(point: SosPoint): SosPoint {
    const ageMs = Math.max(0, Date.now() - convertToMs(point.at));
    return { ...point, at: new Date(clock.getServerNowMs() - ageMs).toISOString() };
  }

  async function markUploaded(sosId: string, points: SosPoint[], newestRow: PointRow) {
    if (getLocalSos()?.sosId !== sosId) return;
    const [newestIndex, , , , , capturedAtMs] = newestRow;
    // The server does not echo points to the session that uploaded them.
    alerts.applyPoints(sosId, points.map(convertToServerTime));
    useSosStore.setState(({ unsentTrail }) => ({
      unsentTrail: unsentTrail.filter((point) => point.sequenceNumber > newestIndex),
    }));
    // A batch can arrive after a newer point that `sendBatch` uploaded alone.
    const newestAtMs = Math.max(capturedAtMs, useSosStore.getState().uploadedPointAtMs ?? 0);
    await repository.update({ uploadedPointAtMs: Math.min(newestAtMs, Date.now()) });
  }

  async function uploadPoints({ rows, lastServerTime }: QueuedPoints, request: RequestOptions) {
    const localSos = await repository.readLocalSos();
    const newestRow = rows.at(-1);
    if (!localSos || !newestRow) return;
    const { sosId, sequenceOffset } = localSos;
    const points = rows.map((row) => decodePoint(row, sequenceOffset));

    try {
      await addSosPoints({
        ...request,
        path: { id: sosId },
        body: {
          sentAt: new Date().toISOString(),
          points: points.map((point) => ({ ...point, lastServerTime })),
        },
      });
      await markUploaded(sosId, points, newestRow);
    } catch (error) {
      if (!isRefusal(error, 'sos_cancelled')) throw error;
      alerts.markCancelled(sosId);
    }
  }

  async function uploadNewestPoint(request: RequestOptions): Promise<void> {
    const newestBatch = pointQueue.list().at(-1);
    const isUploaded = useSosStore.getState().unsentTrail.length === 0;
    if (!newestBatch || isUploaded) return;
    await uploadPoints({ ...newestBatch, rows: newestBatch.rows.slice(-1) }, request);
  }

  /** While a batch gets a 500, the newest point is also sent alone, so that the pin stays live. */
  async function sendBatch(batch: QueuedPoints, request: RequestOptions): Promise<void> {
    try {
      await uploadPoints(batch, request);
    } catch (error) {
      if (isInternalError(error)) {
        await runLogged('Uploading the newest point', uploadNewestPoint(request));
      }
      throw error;
    }
  }

  const pointQueue = queue.register(SOS_POINTS_KIND, {
    priority: 'ownSos',
    blockingScope: 'kind',
    send: sendBatch,
    merge: mergeBatches,
    // The sharing banner reports points that do not arrive; a toast for each batch would bury it.
    onRefused: (_, error) => logError('Uploading SOS points', error),
  });

  // Redraws the queued trail after a kill: the newest batch whole, and one point of each other.
  lifecycle.on('restore', () => {
    const unsentTrail = pointQueue
      .list()
      .flatMap(({ rows }, index, batches) =>
        index === batches.length - 1 ? rows : rows.slice(0, 1),
      )
      .map(([sequenceNumber, lat, lng, accuracyM, , capturedAtMs]) => ({
        sequenceNumber,
        lat,
        lng,
        accuracyM,
        capturedAtMs,
      }));
    useSosStore.setState({ unsentTrail });
  });

  return {
    /** Updates the cursor before its first await, because task invocations can overlap. */
    async enqueueFixes(fixes: LocationFix[], batteryPercent: number | null): Promise<void> {
      const tracking = getTracking();
      if (!tracking) return;
      const { cursor, points } = filterFixes(tracking.pointCursor, fixes, {
        heldAtMs: tracking.localSos.heldAtMs,
        nowMs: Date.now(),
      });
      if (cursor.lastFix === tracking.pointCursor.lastFix) return;

      useSosStore.setState(({ unsentTrail }) => ({ unsentTrail: mergeTrail(unsentTrail, points) }));
      // The cursor is stored first: after a kill, a reused index would be skipped as a repeat.
      const writes = [repository.update({ pointCursor: cursor })];
      const { lastServerTime } = clock.captureTime();
      const rows = points.map((point) => encodePoint(point, batteryPercent));
      for (let offset = 0; offset < rows.length; offset += SOS_POINT_BATCH_SIZE) {
        const batchRows = rows.slice(offset, offset + SOS_POINT_BATCH_SIZE);
        writes.push(pointQueue.enqueue({ rows: batchRows, lastServerTime }));
      }
      await Promise.all(writes);
    },

    removeQueued: () => pointQueue.remove(() => true),

    /**
     * Removes the batches that the start of `holdId` overtook after a 500. They would get its
     * `sequenceOffset`, and so reach a group that may see only the points from that hold on.
     */
    async removeQueuedBeforeHold(holdId: string): Promise<void> {
      const { entries } = useQueueStore.getState();
      const start = selectEntries(entries, SOS_START_KIND).find(
        ({ payload }) => payload.holdId === holdId,
      );
      if (!start) return;
      const earlierBatches = selectEntries(entries, SOS_POINTS_KIND)
        .filter(({ index }) => index < start.index)
        .map(({ payload }) => payload);
      await pointQueue.remove((batch) => earlierBatches.includes(batch));
    },
  };
}

export type PointSender = ReturnType<typeof createPointSender>;
