import { getCardStyle } from '@/components/common/cardStyle';
import { GUTTER, ROW_HEIGHT, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';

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
