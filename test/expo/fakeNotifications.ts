/**
 * A stateful fake of expo-notifications. Install it with
 * `jest.mock('expo-notifications', () => jest.requireActual('@/test/expo/fakeNotifications'))`.
 */
import type { NotificationChannelInput, NotificationContentInput } from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAccess } from '@/adapters/types';

export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const BackgroundNotificationTaskResult = { NewData: 0, NoData: 1 };

type FakeRequest = {
  identifier: string;
  content: NotificationContentInput;
  trigger?: { channelId: string };
};
type FakeNotification = { date: number; request: FakeRequest };
type FakeResponse = { notification: FakeNotification };
type FakeHandler = { handleNotification(notification: FakeNotification): Promise<unknown> };
type FakeToken = { type: string; data: string };

function createInitialState() {
  return {
    permission: 'granted' as NotificationAccess['permission'],
    token: 'device-token',
    channelsById: new Map<string, NotificationChannelInput>(),
    presentedByIdentifier: new Map<string, FakeNotification>(),
    registeredTaskNames: new Set<string>(),
    handler: null as FakeHandler | null,
    lastResponse: null as FakeResponse | null,
    responseListeners: new Set<(response: FakeResponse) => void>(),
    tokenListeners: new Set<(token: FakeToken) => void>(),
  };
}

export const notificationsState = createInitialState();

export function resetFakeNotifications(): void {
  Object.assign(notificationsState, createInitialState());
}

/** Like the native modules, dates a notification in seconds on iOS and in milliseconds on Android. */
export function buildNotification(request: FakeRequest): FakeNotification {
  return { request, date: Platform.OS === 'ios' ? Date.now() / 1000 : Date.now() };
}

export function tapNotification(notification: FakeNotification): void {
  const response = { notification };
  notificationsState.lastResponse = response;
  notificationsState.responseListeners.forEach((listener) => listener(response));
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function getPermissionsAsync() {
  const status = notificationsState.permission;
  return { status, canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
  const canShowDialog = Platform.OS === 'ios' || notificationsState.channelsById.size > 0;
  if (canShowDialog && notificationsState.permission === 'undetermined') {
    notificationsState.permission = 'granted';
  }
}

/** Like the native modules, also fires the token listeners. */
export async function getDevicePushTokenAsync() {
  const token = { type: Platform.OS, data: notificationsState.token };
  notificationsState.tokenListeners.forEach((listener) => listener(token));
  return token;
}

export function addPushTokenListener(listener: (token: FakeToken) => void) {
  return addListener(notificationsState.tokenListeners, listener);
}

export function setNotificationHandler(handler: FakeHandler): void {
  notificationsState.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
  notificationsState.channelsById.set(id, channel);
}

export async function scheduleNotificationAsync(request: FakeRequest) {
  notificationsState.presentedByIdentifier.set(request.identifier, buildNotification(request));
}

export async function getPresentedNotificationsAsync() {
  return [...notificationsState.presentedByIdentifier.values()];
}

export async function dismissNotificationAsync(identifier: string) {
  notificationsState.presentedByIdentifier.delete(identifier);
}

export function addNotificationResponseReceivedListener(
  listener: (response: FakeResponse) => void,
) {
  return addListener(notificationsState.responseListeners, listener);
}

export function getLastNotificationResponse() {
  return notificationsState.lastResponse;
}

export function clearLastNotificationResponse(): void {
  notificationsState.lastResponse = null;
}

export async function registerTaskAsync(taskName: string) {
  notificationsState.registeredTaskNames.add(taskName);
}
