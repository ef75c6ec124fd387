const EDGE_PADDING = 16;
const MIN_SLOT_WIDTH = 110;
const MAX_SLOT_WIDTH = 128;
/** The width left for the first hanger that does not fit, which shows that the rail scrolls. */
const PREVIEW_WIDTH = 28;

interface RailLayout {
  contentWidth: number;
  /** The x coordinate of each hanger's hook. */
  hookPositions: number[];
}

/** Centers the hangers if they fit in `viewportWidth`. */
export function computeRailLayout(viewportWidth: number, hangerCount: number): RailLayout {
  const usableWidth = viewportWidth - EDGE_PADDING - PREVIEW_WIDTH;
  const visibleCount = Math.max(1, Math.floor(usableWidth / MIN_SLOT_WIDTH));
  const slotWidth = Math.min(MAX_SLOT_WIDTH, Math.floor(usableWidth / visibleCount));
  const hangersWidth = hangerCount * slotWidth;
  const contentWidth = Math.max(viewportWidth, hangersWidth + 2 * EDGE_PADDING);
  const firstHookX = (contentWidth - hangersWidth + slotWidth) / 2;
  return {
    contentWidth,
    hookPositions: Array.from(
      { length: hangerCount },
      (_, index) => firstHookX + index * slotWidth,
    ),
  };
}
