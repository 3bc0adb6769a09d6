import { AccessibilityInfo, View } from 'react-native';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';
import { shadows, sizes } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

const TOAST_TYPES = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  info: { icon: 'information-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;
const GAP_ABOVE_BAR = 12;

export type ToastType = keyof typeof TOAST_TYPES;

export function showToast(message: string, type: ToastType = 'info'): void {
  ToastMessage.show({ type, text1: message, visibilityTime: TOAST_TYPES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast(type: ToastType, { text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  return (
    <View
      role="status"
      className="max-w-[90%] flex-row items-center gap-2.5 rounded-field bg-slate px-4 py-3"
      style={shadows.floating}
    >
      <Icon name={TOAST_TYPES[type].icon} color="white" />
      <Text variant="calloutStrong" color="white" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (params: ToastConfigParams<unknown>) => renderToast('success', params),
  info: (params: ToastConfigParams<unknown>) => renderToast('info', params),
  error: (params: ToastConfigParams<unknown>) => renderToast('error', params),
};

/** Mounted once, at the root. Toasts clear the tab bar and never intercept a touch. */
export function ToastHost() {
  const bottomOffset = useBottomInset() + sizes.bar + GAP_ABOVE_BAR;
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <ToastMessage position="bottom" bottomOffset={bottomOffset} config={TOAST_CONFIG} />
    </View>
  );
}
