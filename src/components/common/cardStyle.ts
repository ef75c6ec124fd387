import type { ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import type { ThemeColors } from '@/constants/theme';

export function getCardStyle(colors: ThemeColors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  };
}
