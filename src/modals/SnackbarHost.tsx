import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppSnackbar } from '@/components/common/AppSnackbar';
import { ADD_BUTTON_CLEARANCE, GUTTER, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useModalStore, useQueryStore, useSnackbarStore } from '@/hooks/useStores';

/** Shows the snackbars above the floating button, or at the top while a modal or the keyboard is open. */
export function SnackbarHost(): ReactElement {
  const { snackbars, dismissSnackbar } = useSnackbarStore((state) => state);
  const isSheetOpen = useModalStore((state) => state.sheet !== null && !state.isSheetClosing);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasAddButton = useQueryStore((state) => state.activeTab !== 'Worn');
  const insets = useSafeAreaInsets();

  const position =
    isSheetOpen || isKeyboardVisible
      ? { top: insets.top + SPACING.sm }
      : {
          bottom:
            insets.bottom + TAB_BAR_HEIGHT + (hasAddButton ? ADD_BUTTON_CLEARANCE : SPACING.md),
        };
  return (
    <View style={[styles.host, position]}>
      {snackbars.map(({ key, channel, text, icon, action }) => (
        <AppSnackbar
          key={key}
          text={text}
          icon={icon}
          action={action}
          onDismiss={() => dismissSnackbar(channel)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
