import BottomSheet, {
  BottomSheetFlatList,
  useBottomSheet,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useRef, useState, type Ref } from 'react';
import { Pressable, View } from 'react-native';

import type { Group } from '@/api/generated';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { FOOTER_FADE_HEIGHT } from '@/components/ui/PinnedFooter';
import { SheetBackground } from '@/components/ui/Sheet';
import { SheetHandle } from '@/components/ui/SheetHandle';
import { Text } from '@/components/ui/Text';
import { COMPACT_FONT_SCALE_LIMIT } from '@/styles/theme';
import { formatCount } from '@/utils/names';

import type { MemberEntry } from './memberEntries';
import { MemberRow } from './MemberRow';
import { SNAP_INDEXES, type MemberSheetLayout } from './memberSheetLayout';
import { useMemberEntries } from './useMemberEntries';

/** A prop would need a new `handleComponent`, whose remount loses the screen reader's focus. */
const HandleCaptionContext = createContext<string | null>(null);

/** A tap does what a drag does, for people who cannot drag. */
function ToggleHandle() {
  const caption = use(HandleCaptionContext);
  const { animatedIndex, animatedPosition, snapToIndex } = useBottomSheet();
  const pressStartYRef = useRef<number | null>(null);

  function toggleExpansion() {
    // The handle moves with the pointer, so a drag can also end as a press on it.
    const wasDragged =
      (pressStartYRef.current ?? animatedPosition.get()) !== animatedPosition.get();
    pressStartYRef.current = null;
    if (wasDragged) return;
    const isExpanded = animatedIndex.get() > SNAP_INDEXES.resting + 0.5;
    snapToIndex(isExpanded ? SNAP_INDEXES.resting : SNAP_INDEXES.expanded);
  }
  return (
    <Pressable
      role="button"
      aria-label="Expand or shrink the member list"
      hitSlop={10}
      onPressIn={() => {
        pressStartYRef.current = animatedPosition.get();
      }}
      onPress={toggleExpansion}
    >
      <SheetHandle />
      {caption && (
        <View
          aria-hidden
          className="-mt-[18px] flex-row items-center gap-0.5 self-end px-gutter pb-1"
        >
          <Text variant="label" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {caption}
          </Text>
          <Icon name="chevron-expand" size={14} color="muted" />
        </View>
      )}
    </Pressable>
  );
}

function RowDivider() {
  return (
    <View className="px-gutter">
      <Divider />
    </View>
  );
}

function InviteRow({ groupId }: { groupId: string }) {
  const navigation = useNavigation();
  return (
    <View className="px-gutter">
      <Divider />
      <ListRow
        leading={
          <View className="px-1">
            <IconTile icon="person-add" />
          </View>
        }
        title="Invite your people"
        subtitle="You’re the only one here so far."
        onPress={() => navigation.navigate('Invite', { groupId })}
      />
    </View>
  );
}

/** The list scrolls only while the sheet is expanded, so a selected row out of view moves to the top. */
function promoteSelection(
  entries: MemberEntry[],
  selectedUserId: string | null,
  visibleRowCount: number,
): MemberEntry[] {
  const selectedEntry = entries
    .slice(visibleRowCount)
    .find(({ member }) => member.userId === selectedUserId);
  return selectedEntry
    ? [selectedEntry, ...entries.filter((entry) => entry !== selectedEntry)]
    : entries;
}

type MemberSheetProps = {
  ref: Ref<BottomSheet>;
  group: Group;
  layout: MemberSheetLayout;
  /** The index that `onSnap` last reported, at which the sheet also mounts. */
  snapIndex: number;
  selectedUserId: string | null;
  onSelectMember: (userId: string) => void;
  onSnap: (snapIndex: number) => void;
};

export function MemberSheet({
  ref,
  group,
  layout,
  snapIndex,
  selectedUserId,
  onSelectMember,
  onSnap,
}: MemberSheetProps) {
  const navigation = useNavigation();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const entries = promoteSelection(useMemberEntries(group), selectedUserId, layout.restingRowCount);
  const openDetails = useCallback(
    (userId: string) => navigation.navigate('Member', { groupId: group.id, userId }),
    [navigation, group.id],
  );
  const [mountSnapIndex] = useState(snapIndex);
  const visibleRowCount =
    snapIndex === SNAP_INDEXES.collapsed ? 1 : Math.max(1, layout.restingRowCount);
  // The last row in view can end at the sheet's edge, which makes the list look complete.
  const caption = entries.length > visibleRowCount ? formatCount(entries.length, 'member') : null;

  useEffect(() => {
    if (selectedUserId !== null) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedUserId]);

  return (
    <HandleCaptionContext value={caption}>
      <BottomSheet
        ref={ref}
        index={mountSnapIndex}
        snapPoints={layout.snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={ToggleHandle}
        onChange={onSnap}
      >
        <BottomSheetFlatList
          ref={listRef}
          data={entries}
          keyExtractor={({ member }: MemberEntry) => member.userId}
          renderItem={({ item }: { item: MemberEntry }) => (
            <MemberRow
              {...item}
              isSelected={item.member.userId === selectedUserId}
              onSelect={onSelectMember}
              onOpenDetails={openDetails}
            />
          )}
          ItemSeparatorComponent={RowDivider}
          ListFooterComponent={entries.length === 1 ? <InviteRow groupId={group.id} /> : null}
          contentContainerStyle={{ paddingBottom: FOOTER_FADE_HEIGHT }}
          windowSize={5}
        />
      </BottomSheet>
    </HandleCaptionContext>
  );
}
