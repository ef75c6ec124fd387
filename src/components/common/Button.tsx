import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { IMAGES } from '@/constants/images';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/presentation/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_PRESETS = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  neutral: { fill: 'surface', border: 'fieldOutline', text: 'text' },
  quiet: { fill: 'surface', border: 'surface', text: 'onTint' },
  destructive: { fill: 'tint', border: 'tint', text: 'onTint' },
  wine: { fill: 'wine', border: 'wine', text: 'onWine' },
  disabled: { fill: 'surfaceMuted', border: 'surfaceMuted', text: 'textSecondary' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface ButtonProps {
  label: string;
  preset: Exclude<keyof typeof BUTTON_PRESETS, 'disabled'>;
  icon?: IconName | 'gold-pin';
  isDisabled?: boolean;
  /** The share of a `ButtonRow`'s spare width. */
  flexGrow?: number;
  onPress: () => void;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, preset, icon, isDisabled = false, flexGrow, onPress } = props;
  const { colors } = useTheme();
  const { fill, border, text } = BUTTON_PRESETS[isDisabled ? 'disabled' : preset];
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        preset === 'quiet' && styles.quiet,
        { backgroundColor: colors[fill], borderColor: colors[border], flexGrow },
      ]}
    >
      {icon === 'gold-pin' ? (
        <Image source={IMAGES.pin} style={styles.pin} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <AppText variant={preset === 'quiet' ? 'label' : 'heading'} color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm - 2,
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  quiet: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
  pin: { width: 31, height: 24 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm + 2 },
});
