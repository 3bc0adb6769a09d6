import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { SharingStrip } from '@/components/banners/SharingStrip';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
};

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useDialogStore = create<{ pending: PendingConfirmation | null }>()(() => ({ pending: null }));

function settleConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().pending?.resolve(isConfirmed);
  useDialogStore.setState({ pending: null });
}

export function useIsConfirmationOpen(): boolean {
  return useDialogStore((state) => state.pending !== null);
}

export function cancelConfirmation(): void {
  settleConfirmation(false);
}

/** Opens the app's dialog. Resolves to true only if the user presses `confirmLabel`. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) =>
    useDialogStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

/** Mounted once, at the root. */
export function ConfirmDialog() {
  const pending = useDialogStore((state) => state.pending);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', icon, isDestructive } = pending;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancelConfirmation}
    >
      <View className="flex-1 items-center justify-center bg-backdrop px-gutter py-16">
        <View className="max-h-full w-full max-w-[340px] overflow-hidden rounded-sheet border border-border bg-surface">
          <SharingStrip />
          <ScrollView contentContainerClassName="items-center gap-3 p-6">
            {icon && (
              <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size="large" />
            )}
            <Text role="heading" variant="heading" className="self-stretch text-center">
              {title}
            </Text>
            {message ? (
              <Text color="muted" className="self-stretch text-center">
                {message}
              </Text>
            ) : null}
            <View className="gap-2.5 self-stretch pt-3">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => settleConfirmation(true)}
              />
              <Button label={cancelLabel} variant="outline" onPress={cancelConfirmation} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
