import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 py-2.5';
const MIN_TEXT_WIDTHS = { shortSubtitle: 100, longSubtitle: 160 };
const MAX_SHORT_SUBTITLE_LENGTH = 50;
/** From this scale every value is below its title, so that the rows of one list match. */
const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of the icon tile, for example an avatar. */
  leading?: ReactNode;
  value?: string;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Centres the icon as on a pressable row, so that all entries of a feed match. */
  isFeedEntry?: boolean;
  'aria-label'?: string;
};

/** Has no horizontal padding; `ListCard` or the enclosing list provides it. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  isDestructive = false,
  isFeedEntry = false,
  'aria-label': label,
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const isTextLarge = fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
  const titleFlexBasis = isTextLarge ? '100%' : 'auto';
  const hasLongSubtitle = subtitle !== undefined && subtitle.length > MAX_SHORT_SUBTITLE_LENGTH;
  const minTextWidth = MIN_TEXT_WIDTHS[hasLongSubtitle ? 'longSubtitle' : 'shortSubtitle'];
  const isExplanation = !onPress && !isFeedEntry && (!trailing || hasLongSubtitle);
  const isIconAtTop = subtitle !== undefined && (isExplanation || isTextLarge);
  const content = (
    <>
      {icon ? (
        <View className={isIconAtTop ? 'self-start pt-0.5' : ''}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
        </View>
      ) : (
        leading
      )}
      {/* The value or the control moves below a title that leaves it no room, as with large text. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View
          className="max-w-full grow"
          style={{ flexBasis: value ? titleFlexBasis : minTextWidth * fontScale }}
        >
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'foreground'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="callout" color="muted" className="max-w-full">
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
