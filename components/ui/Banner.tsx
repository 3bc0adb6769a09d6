import { Pressable, useWindowDimensions, View } from 'react-native';
import { PINNED_FONT_SCALE_LIMIT, tones, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToneView } from './ToneView';
import { useAnnouncement } from './useAnnouncement';

const CONTENT_CLASS_NAME = 'min-h-touch flex-1 flex-row items-center gap-3 px-4 py-2.5';
/** On a narrower screen, or with larger text, any icon but the amber one gives way to a control. */
const ICON_AND_CONTROL_MIN_WIDTH = 340;

type BannerProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Follows `title` on its line, in regular weight. */
  titleSuffix?: string;
  message?: string;
  /** What a screen reader speaks. Pass a constant if `title` contains a running timer. */
  announcement?: string;
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  tone,
  icon,
  title,
  titleSuffix,
  message,
  announcement = title,
  onPress,
  action,
  onDismiss,
}: BannerProps) {
  useAnnouncement(announcement);
  const color = tones[tone].content;
  const textProps = { color, maxFontSizeMultiplier: PINNED_FONT_SCALE_LIMIT };
  const hasTrailingControl = Boolean(action ?? onDismiss);
  const { width, fontScale } = useWindowDimensions();
  const hasIcon =
    tone === 'sharing' || !hasTrailingControl || width / fontScale >= ICON_AND_CONTROL_MIN_WIDTH;
  const contentClassName = `${CONTENT_CLASS_NAME} ${hasTrailingControl ? 'pr-0' : ''}`;
  const content = (
    <>
      {hasIcon && <Icon name={icon} size={22} color={color} />}
      <View className="flex-1">
        <Text variant={tone === 'sos' ? 'cardTitle' : 'calloutStrong'} {...textProps}>
          {title}
          {titleSuffix ? (
            <Text variant="callout" {...textProps}>
              {titleSuffix}
            </Text>
          ) : null}
        </Text>
        {message ? (
          <Text variant="callout" {...textProps}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && !action && <Icon name="chevron-forward" size={18} color={color} />}
    </>
  );

  return (
    <ToneView tone={tone} className="flex-row items-center rounded-card">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${contentClassName} active:opacity-70`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={contentClassName}>
          {content}
        </View>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className={`min-h-touch min-w-touch max-w-[40%] justify-center pl-3 active:opacity-70 ${onDismiss ? '' : 'pr-4'}`}
        >
          <Text variant="calloutStrong" className="text-center underline" {...textProps}>
            {action.label}
          </Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          color={color}
          onPress={onDismiss}
        />
      )}
    </ToneView>
  );
}
