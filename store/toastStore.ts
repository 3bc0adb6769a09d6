import { create } from 'zustand';

export type ToastMessage = { tone: 'success' | 'info' | 'error'; message: string };

/** Holds messages until the UI takes them, so one raised by a background task is not lost. */
export const useToastStore = create<{ toasts: ToastMessage[] }>()(() => ({ toasts: [] }));

export function raiseToast(toast: ToastMessage): void {
  useToastStore.setState((state) => ({ toasts: [...state.toasts, toast] }));
}

/** Removes and returns the waiting messages, oldest first. */
export function takeToasts(): ToastMessage[] {
  const { toasts } = useToastStore.getState();
  if (toasts.length > 0) useToastStore.setState({ toasts: [] });
  return toasts;
}
