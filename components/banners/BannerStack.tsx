import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

type BannerStackProps = {
  /** With it, the stack keeps its height up to this limit. Without it, it shrinks to fit its parent. */
  maxHeight?: number;
  children: ReactNode;
};

/** A scrolling column of banners with its own gutter. It takes no space while there are none. */
export function BannerStack({ maxHeight, children }: BannerStackProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight, flexGrow: 0, flexShrink: maxHeight === undefined ? 1 : 0 }}
      contentContainerClassName="gap-2 px-gutter"
    >
      {children}
      {/* Adds one gap below the last banner. */}
      <View />
    </ScrollView>
  );
}
