import { getCardStyle } from '@/components/common/cardStyle';
import { GUTTER, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';

/** With the default text size and a one-line title, margins included. */
export const ROW_HEIGHT = 84;
export const SECTION_HEADER_HEIGHT = 42;

export const useRowStyles = createStylesHook((colors) => ({
  container: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  card: getCardStyle(colors),
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_HEIGHT - SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
}));
