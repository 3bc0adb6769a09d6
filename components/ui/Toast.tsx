import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ToastMessage, { type ToastConfigParams } from 'react-native-toast-message';
import { takeToasts, useToastStore } from '@/store/toastStore';
import { shadows, sizes } from '@/styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';
import { useKeyboardHeight } from './useKeyboardHeight';

const TOAST_TYPES = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  info: { icon: 'information-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;
const GAP_ABOVE_BAR = 12;
const MIN_ERROR_DISPLAY_MS = 2500;

type ToastType = keyof typeof TOAST_TYPES;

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
      style={[shadows.floating, { pointerEvents: 'none' }]}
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

/** Shows the messages that services raise. An error stays readable before the next replaces it. */
function subscribeToRaisedToasts(): () => void {
  let errorTimer: ReturnType<typeof setTimeout> | undefined;

  function showRaisedToasts() {
    if (errorTimer !== undefined) return;
    const toasts = takeToasts();
    const tone = (toasts.find((toast) => toast.tone === 'error') ?? toasts.at(-1))?.tone;
    if (!tone) return;
    showToast([...new Set(toasts.map((toast) => toast.message))].join('\n'), tone);
    if (tone !== 'error') return;
    errorTimer = setTimeout(() => {
      errorTimer = undefined;
      showRaisedToasts();
    }, MIN_ERROR_DISPLAY_MS);
  }

  showRaisedToasts();
  const unsubscribe = useToastStore.subscribe(showRaisedToasts);
  return () => {
    unsubscribe();
    clearTimeout(errorTimer);
  };
}

/** Mounted once, at the root. Toasts clear the tab bar and never intercept a touch. */
export function ToastHost() {
  const bottomOffset = Math.max(useBottomInset(), useKeyboardHeight()) + sizes.bar + GAP_ABOVE_BAR;
  useEffect(() => subscribeToRaisedToasts(), []);

  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <ToastMessage
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={bottomOffset}
        config={TOAST_CONFIG}
      />
    </View>
  );
}
