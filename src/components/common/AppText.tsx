import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/presentation/useTheme';

// iOS does not scale lineHeight when it fits text, and can then shrink the font to its minimum.
const FITTED_TEXT_STYLE = { lineHeight: undefined };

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
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        textProps.adjustsFontSizeToFit && FITTED_TEXT_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
