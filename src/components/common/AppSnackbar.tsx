import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/presentation/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'onSnackbar' },
  error: { name: 'alert-circle', color: 'snackbarAction' },
  worn: { name: 'star', color: 'snackbarGold' },
  deleted: { name: 'trash-outline', color: 'onSnackbar' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

interface AppSnackbarProps {
  text: string;
  icon: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
  /** Called after the action. The caller runs the timer, because Paper's cannot be restarted. */
  onDismiss: () => void;
}

export function AppSnackbar({ text, icon, action, onDismiss }: AppSnackbarProps): ReactElement {
  useAnnouncement(action ? `${text}. ${action.label} available` : text);
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.contentContainer}
      action={
        action && {
          ...action,
          accessibilityLabel: action.label,
          labelStyle: TEXT_STYLES.labelStrong,
          contentStyle: styles.action,
          maxFontSizeMultiplier: MAX_FONT_SCALE.default,
        }
      }
    >
      <View style={styles.content}>
        <Icon {...ICONS[icon]} />
        <AppText variant="label" color="onSnackbar" style={styles.text}>
          {text}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { minHeight: CONTROL_HEIGHT, margin: 0, borderRadius: RADIUS.card },
  contentContainer: { justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE },
});
