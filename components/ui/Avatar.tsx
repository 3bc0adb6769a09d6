import { Image } from 'expo-image';
import { use, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getInitial } from '@/utils/names';
import { getAvatarColor } from './avatarAppearance';
import { PhotoSourceContext } from './PhotoSourceContext';

const INITIAL_SIZE_RATIO = 0.4;

export type AvatarPerson = { userId: string; displayName: string; photoId?: string | null };

type AvatarProps = {
  person: AvatarPerson;
  size?: number;
  /** Below 1, the colour or the photo fades towards slate, on which the initial stays legible. */
  fillOpacity?: number;
};

/** Decorative: show or label the name beside it. The initial shows until the photo has loaded. */
export function Avatar({
  person: { userId, displayName, photoId },
  size = 44,
  fillOpacity = 1,
}: AvatarProps) {
  const getPhotoSource = use(PhotoSourceContext);
  const photoSource = useMemo(
    () => (photoId ? getPhotoSource?.(photoId) : undefined),
    [getPhotoSource, photoId],
  );

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-slate"
      style={{ width: size, height: size }}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: getAvatarColor(userId), opacity: fillOpacity },
        ]}
      />
      <Text
        allowFontScaling={false}
        className="font-bold text-white"
        style={{ fontSize: size * INITIAL_SIZE_RATIO }}
      >
        {getInitial(displayName)}
      </Text>
      {photoSource && (
        // The memory cache leaves no photo on disk after a sign-out or a member's account deletion.
        <Image
          source={photoSource}
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photoSource && fillOpacity < 1 && (
        <View className="absolute inset-0 bg-slate" style={{ opacity: 1 - fillOpacity }} />
      )}
    </View>
  );
}
