import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Group } from '@/api/generated';
import { MemberMap } from '@/components/map/MemberMap';
import { useActiveAlerts } from '@/store/alertsStore';
import { radii } from '@/styles/theme';

import { GroupHeader } from './GroupHeader';
import { listMemberPins } from './memberPins';
import { MemberSheet } from './MemberSheet';
import { getMemberSheetLayout, SNAP_INDEXES } from './memberSheetLayout';
import { NoPinsNotice } from './NoPinsNotice';

type GroupOverviewProps = { group: Group; onSwitchGroup: (groupId: string) => void };

/** The map and the member list, which share one selection. */
export function GroupOverview({ group, onSwitchGroup }: GroupOverviewProps) {
  const activeAlerts = useActiveAlerts();
  const pins = useMemo(
    () => listMemberPins(group.members, activeAlerts),
    [group.members, activeAlerts],
  );
  const sheetRef = useRef<BottomSheet>(null);
  const [tappedUserId, setTappedUserId] = useState<string | null>(null);
  const selectedUserId = pins.some(({ person }) => person.userId === tappedUserId)
    ? tappedUserId
    : null;

  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(SNAP_INDEXES.resting);
  const isSheetCollapsed = snapIndex === SNAP_INDEXES.collapsed;
  const memberCount = group.members.length;
  const sheetLayout = useMemo(
    () =>
      getMemberSheetLayout({ containerHeight, headerHeight, memberCount, fontScale, windowWidth }),
    [containerHeight, headerHeight, memberCount, fontScale, windowWidth],
  );

  // The map ends behind the collapsed sheet's rounded corners.
  const [collapsedHeight, restingHeight] = sheetLayout.snapPoints;
  const mapMarginBottom = collapsedHeight - radii.sheet;
  const mapInsets = {
    top: headerHeight,
    bottom: (isSheetCollapsed ? collapsedHeight : restingHeight) - mapMarginBottom,
  };

  const selectMember = useCallback((userId: string | null) => {
    setTappedUserId(userId);
    if (userId !== null) sheetRef.current?.snapToIndex(SNAP_INDEXES.resting);
  }, []);

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
    >
      <GroupHeader group={group} onSwitchGroup={onSwitchGroup} onHeightChange={setHeaderHeight} />
      <View className="flex-1" style={{ marginBottom: mapMarginBottom }}>
        <MemberMap
          pins={pins}
          insets={mapInsets}
          selectedUserId={selectedUserId}
          onSelectMember={selectMember}
          onShowAllMembers={() => sheetRef.current?.snapToIndex(SNAP_INDEXES.expanded)}
        />
        {pins.length === 0 && <NoPinsNotice insets={mapInsets} />}
      </View>
      <MemberSheet
        // The library loses its snap point when the window is resized, as in split screen.
        key={windowHeight}
        ref={sheetRef}
        group={group}
        layout={sheetLayout}
        snapIndex={snapIndex}
        selectedUserId={selectedUserId}
        onSelectMember={selectMember}
        onSnap={setSnapIndex}
      />
    </View>
  );
}
