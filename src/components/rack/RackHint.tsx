import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IMAGES } from '@/constants/images';
import { ADD_BUTTON_SIZE, GUTTER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/presentation/useTheme';

/** The row beside the floating button: an arrow to it, or how to mark an outfit worn. */
export function RackHint({ isRailEmpty }: { isRailEmpty: boolean }): ReactElement {
  const { colors } = useTheme();
  if (isRailEmpty) {
    return (
      <View aria-hidden style={[styles.row, styles.arrowRow]}>
        <AppText variant="labelStrong" color="onTint" maxScale="compact" style={styles.arrowText}>
          Hang a look here
        </AppText>
        <Image
          testID="add-arrow"
          source={IMAGES.arrow}
          tintColor={colors.primary}
          style={styles.arrow}
        />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.row}>
      <Image source={IMAGES.pin} style={styles.pin} />
      <AppText variant="body" color="textSecondary" maxScale="compact" style={styles.text}>
        Hold a hanger to pin it as worn
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: ADD_BUTTON_SIZE.height + SPACING.md + SPACING.xs,
    paddingLeft: GUTTER,
    paddingRight: GUTTER + ADD_BUTTON_SIZE.width + SPACING.sm,
    paddingTop: SPACING.sm,
  },
  text: { flexShrink: 1 },
  pin: { width: 36, height: 28 },
  arrowRow: { justifyContent: 'flex-end', paddingTop: 0, paddingBottom: SPACING.md },
  arrowText: { flexShrink: 1, marginBottom: SPACING.md, textAlign: 'right' },
  arrow: { width: 108, height: 48 },
});
