import { MEMBER_ROW_HEIGHT } from './MemberRow';

const HANDLE_HEIGHT = 25;
const MAX_RESTING_HEIGHT_RATIO = 0.41;
/** A lone member's list also has the invite row. */
const MIN_ROW_COUNT = 2;
/** Leaves room for rows that have a second line. */
const RESTING_SLACK = 24;
/** The resting sheet shrinks to leave this much map under the banners. */
const MIN_MAP_HEIGHT = 150;
/** Below this width a status chip often moves under the name, which makes its row taller. */
const NARROW_WINDOW_WIDTH = 360;
const NARROW_ROW_SCALE = 1.3;

export const SNAP_INDEXES = { collapsed: 0, resting: 1, expanded: 2 };

export type MemberSheetLayout = {
  /** The sheet's heights, in the order of `SNAP_INDEXES`. */
  snapPoints: [number, number, number];
  restingRowCount: number;
};

type LayoutInput = {
  containerHeight: number;
  headerHeight: number;
  memberCount: number;
  fontScale: number;
  windowWidth: number;
};

/** The sheet never covers the header, so that its banners are always visible. */
export function getMemberSheetLayout({
  containerHeight,
  headerHeight,
  memberCount,
  fontScale,
  windowWidth,
}: LayoutInput): MemberSheetLayout {
  const widthScale = windowWidth < NARROW_WINDOW_WIDTH ? NARROW_ROW_SCALE : 1;
  const rowHeight = MEMBER_ROW_HEIGHT * widthScale * fontScale;
  const collapsedHeight = HANDLE_HEIGHT + Math.round(rowHeight);
  const contentHeight =
    HANDLE_HEIGHT + Math.max(MIN_ROW_COUNT, memberCount) * rowHeight + RESTING_SLACK;
  // The library needs strictly ascending snap points.
  const expandedHeight = Math.max(collapsedHeight + 2, containerHeight - headerHeight);
  const preferredHeight = Math.min(
    contentHeight,
    containerHeight * MAX_RESTING_HEIGHT_RATIO,
    expandedHeight - MIN_MAP_HEIGHT,
  );
  const restingHeight = Math.max(collapsedHeight + 1, Math.floor(preferredHeight));

  // With enlarged text, a selected row's extra line and chip make it taller than the others.
  const selectionGrowth = Math.max(0, fontScale - 1) * MEMBER_ROW_HEIGHT;

  return {
    snapPoints: [collapsedHeight, restingHeight, expandedHeight],
    restingRowCount: Math.floor((restingHeight - HANDLE_HEIGHT - selectionGrowth) / rowHeight),
  };
}
