import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/presentation/useTheme';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  maxScale?: keyof typeof MAX_FONT_SCALE;
}

export function AppText(props: AppTextProps): ReactElement {
  const { variant, color = 'text', maxScale = 'default', style, ...textProps } = props;
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[maxScale]}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
