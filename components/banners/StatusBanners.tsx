import { View } from 'react-native';

/** The banners of every screen. `Screen` includes them; a map screen places them under its header. */
export function StatusBanners() {
  return <View className="gap-2 px-gutter" />;
}
