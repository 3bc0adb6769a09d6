import { create } from 'zustand';

import type { LocationAccess, NotificationAccess } from '@/adapters/types';

/** Each value is null until its first read, at launch. */
type PermissionsState = {
  location: LocationAccess | null;
  notifications: NotificationAccess | null;
};

export const usePermissionsStore = create<PermissionsState>()(() => ({
  location: null,
  notifications: null,
}));

export function isLocationGranted(access: LocationAccess | null): boolean {
  return access?.permission === 'whileInUse' || access?.permission === 'always';
}
