import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { MapCanvas } from './MapCanvas';
import type { MemberMapProps } from './types';
import { useMapSourceUrls } from './useMapSourceUrls';

/** Fills its parent with a map that frames `pins`. Memoize `pins` and `trail`. */
export function MemberMap({ insets, ...canvasProps }: MemberMapProps) {
  const { sources, retry } = useMapSourceUrls();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const { top = 0, bottom = 0 } = insets ?? {};
  const viewport = useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);

  return (
    <View
      className="flex-1 overflow-hidden bg-neutral-tint"
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
    >
      {sources.status === 'loaded' && (
        <MapCanvas {...canvasProps} urls={sources.urls} viewport={viewport} />
      )}
      {sources.status === 'failed' && (
        <View
          className="flex-1 items-center justify-center"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <Text color="muted">The map couldn’t be opened.</Text>
          <Button label="Try again" variant="plain" size="inline" onPress={retry} />
        </View>
      )}
    </View>
  );
}
