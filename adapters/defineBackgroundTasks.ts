import type { LocationObject } from 'expo-location';
import {
  BackgroundNotificationTaskResult,
  type NotificationTaskPayload,
  registerTaskAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { runDetached } from '@/utils/errors';

import { SOS_LOCATION_TASK_NAME, convertToLocationFix } from './location';
import { parseNotificationPayload } from './notificationPayload';
import type { BackgroundTaskHandlers, NotificationPayload } from './types';

export const PUSH_TASK_NAME = 'push';

function readPushPayload(taskPayload: NotificationTaskPayload): NotificationPayload | null {
  // Android also runs the task for a notification's action buttons, which the app does not use.
  if ('actionIdentifier' in taskPayload || !taskPayload.data.dataString) return null;
  return parseNotificationPayload(JSON.parse(taskPayload.data.dataString));
}

/**
 * Must run while the entry module loads: the OS can start the app for a task with no UI, and
 * expo-task-manager unregisters a task whose event finds no definition.
 */
export function defineBackgroundTasks(handlers: BackgroundTaskHandlers): void {
  defineTask<{ locations: LocationObject[] }>(SOS_LOCATION_TASK_NAME, ({ data, error }) =>
    // An error has no fixes. The handler still runs, to retry uploads or stop a task without an SOS.
    handlers.handleLocationFixes(error ? [] : data.locations.map(convertToLocationFix)),
  );

  defineTask<NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data, error }) => {
    if (error) throw new Error(`Task ${PUSH_TASK_NAME} failed: ${error.message}`);
    const payload = readPushPayload(data);
    if (payload === null) return BackgroundNotificationTaskResult.NoData;
    await handlers.handlePush(payload);
    return BackgroundNotificationTaskResult.NewData;
  });
  runDetached('Registering the push task', registerTaskAsync(PUSH_TASK_NAME));
}
