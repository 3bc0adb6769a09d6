import { View } from 'react-native';

export function SheetHandle() {
  return (
    <View aria-hidden className="items-center pb-3 pt-2">
      <View className="h-[5px] w-9 rounded-full bg-handle" />
    </View>
  );
}
