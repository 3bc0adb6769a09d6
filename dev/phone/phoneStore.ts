import { createJSONStorage, persist, subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { LocationAccess, NotificationAccess, PresentedNotification } from '@/adapters/types';
import { PLACES, type Position } from '@/dev/demo/places';

type ShownNotification = PresentedNotification & { title: string; body: string };

/** Something that the app handed to the OS or to another app. */
type Handoff = {
  type: 'share' | 'file' | 'clipboard' | 'dialler' | 'sms' | 'maps' | 'settings';
  text: string;
};

/** The simulated phone's hardware and OS. */
export type PhoneState = {
  position: Position;
  accuracyM: number;
  /** Metres a second; 0 stands still. */
  speedMps: number;
  /** When false, no fix ever arrives. */
  hasGpsSignal: boolean;
  areLocationServicesEnabled: boolean;
  locationPermission: LocationAccess['permission'];
  notificationPermission: NotificationAccess['permission'];
  isOffline: boolean;
  isLocked: boolean;
  batteryPercent: number;
  /** The system's text size, as layouts read it. It does not resize the text itself. */
  fontScale: number;
  pushToken: string;
  isUpdatingLocation: boolean;
  notifications: ShownNotification[];
  handoffs: Handoff[];
};

/** Kept in `sessionStorage`, so that each tab is its own phone and a reload is an app restart. */
export const phoneStore = createStore<PhoneState>()(
  subscribeWithSelector(
    persist(
      (): PhoneState => ({
        position: PLACES.park,
        accuracyM: 12,
        speedMps: 0,
        hasGpsSignal: true,
        areLocationServicesEnabled: true,
        locationPermission: 'undetermined',
        notificationPermission: 'undetermined',
        isOffline: false,
        isLocked: false,
        batteryPercent: 64,
        fontScale: 1,
        pushToken: crypto.randomUUID(),
        isUpdatingLocation: false,
        notifications: [],
        handoffs: [],
      }),
      { name: 'phone', storage: createJSONStorage(() => sessionStorage) },
    ),
  ),
);

export function recordHandoff(type: Handoff['type'], text: string): void {
  phoneStore.setState(({ handoffs }) => ({ handoffs: [...handoffs, { type, text }] }));
}
