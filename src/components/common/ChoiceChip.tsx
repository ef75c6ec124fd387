import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';
import { Chip } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/hooks/presentation/useTheme';

import type { IconName } from './Icon';

const CHIP_PRESETS = {
  outlined: { fill: 'surface', border: 'chipOutline', text: 'text', icon: 'textSecondary' },
  muted: { fill: 'surfaceMuted', border: 'surfaceMuted', text: 'text', icon: 'textSecondary' },
  tinted: { fill: 'tint', border: 'tint', text: 'onTint', icon: 'onTint' },
  selected: { fill: 'tint', border: 'primary', text: 'onTint', icon: 'onTint' },
} satisfies Record<string, Record<'fill' | 'border' | 'text' | 'icon', ColorName>>;

interface ChoiceChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** The colors while not selected. Defaults to `outlined`. */
  preset?: Exclude<keyof typeof CHIP_PRESETS, 'selected'>;
  isSelected?: boolean;
  maxScale?: keyof typeof MAX_FONT_SCALE;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
  onPress: () => void;
}

export function ChoiceChip(props: ChoiceChipProps): ReactElement {
  const { label, accessibilityLabel = label, icon, isSelected = false, onPress } = props;
  const { colors } = useTheme();
  const colorNames = CHIP_PRESETS[isSelected ? 'selected' : (props.preset ?? 'outlined')];
  return (
    <Chip
      mode="outlined"
      icon={icon}
      // Paper colors a chip's icon with its theme's primary color.
      theme={{ colors: { primary: colors[colorNames.icon] } }}
      selected={isSelected}
      showSelectedCheck={false}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE[props.maxScale ?? 'default']}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: colors[colorNames.fill], borderColor: colors[colorNames.border] },
        props.style,
      ]}
      textStyle={[
        isSelected ? TEXT_STYLES.labelStrong : TEXT_STYLES.label,
        styles.text,
        icon && styles.textAfterIcon,
        { color: colors[colorNames.text] },
        props.textStyle,
      ]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.pill },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    textAlign: 'center',
    marginVertical: (MIN_TOUCH_SIZE - TEXT_STYLES.label.lineHeight) / 2,
    marginLeft: SPACING.md,
    marginRight: SPACING.md,
  },
  textAfterIcon: { marginLeft: SPACING.xs + 2 },
});
