import { buildLocationObject } from '@/test/expo/fakeLocation';
import { notificationsState } from '@/test/expo/fakeNotifications';
import { runTask } from '@/test/expo/fakeTaskManager';

import { defineBackgroundTasks, PUSH_TASK_NAME } from './defineBackgroundTasks';
import { SOS_LOCATION_TASK_NAME } from './location';

jest.mock('expo-location', () => jest.requireActual('@/test/expo/fakeLocation'));
jest.mock('expo-notifications', () => jest.requireActual('@/test/expo/fakeNotifications'));
jest.mock('expo-task-manager', () => jest.requireActual('@/test/expo/fakeTaskManager'));

const handlers = { handleLocationFixes: jest.fn(), handlePush: jest.fn() };

function runPushTask(dataString?: string) {
  return runTask(PUSH_TASK_NAME, { data: { notification: null, data: { dataString } } });
}

beforeEach(() => {
  handlers.handleLocationFixes.mockReset();
  handlers.handlePush.mockReset();
  defineBackgroundTasks(handlers);
});

test('passes a batch of locations to handleLocationFixes', async () => {
  const fixes = [
    { lat: 0, lng: 32.5, accuracyM: 5, capturedAtMs: 1_000 },
    { lat: 0.001, lng: 32.5, accuracyM: null, capturedAtMs: 6_000 },
  ];

  await runTask(SOS_LOCATION_TASK_NAME, { data: { locations: fixes.map(buildLocationObject) } });

  expect(handlers.handleLocationFixes).toHaveBeenCalledWith(fixes);
});

test('calls handleLocationFixes with no fixes for a location error', async () => {
  await runTask(SOS_LOCATION_TASK_NAME, { error: { message: 'kCLErrorDomain 0' } });

  expect(handlers.handleLocationFixes).toHaveBeenCalledWith([]);
});

test('registers the push task with the notifications module', () => {
  expect([...notificationsState.registeredTaskNames]).toEqual([PUSH_TASK_NAME]);
});

test('passes the payload of a push to handlePush', async () => {
  const payload = { type: 'locationCheck:expired', id: 'check-1' };

  await runPushTask(JSON.stringify(payload));

  expect(handlers.handlePush).toHaveBeenCalledWith(payload);
});

test('settles the push task with the result of handlePush', async () => {
  handlers.handlePush.mockRejectedValue(new Error('upload failed'));

  await expect(runPushTask('{"type":"nudge","id":"nudge-1"}')).rejects.toThrow('upload failed');
});

test.each([undefined, '{}', '{"type":"nudge"}'])('ignores a push with data %s', async (data) => {
  await runPushTask(data);

  expect(handlers.handlePush).not.toHaveBeenCalled();
});
