import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppSnackbar } from '@/components/common/AppSnackbar';
import {
  ADD_BUTTON_CLEARANCE,
  ADD_BUTTON_SIZE,
  GUTTER,
  SPACING,
  TAB_BAR_HEIGHT,
} from '@/constants/layout';
import { useModalStore, useQueryStore, useSnackbarStore } from '@/hooks/useStores';

/** The smallest screen width, divided by the font scale, with room for a snackbar beside the button. */
const SIDE_BY_SIDE_MIN_WIDTH = { withAction: 360, withoutAction: 320 };

/** Keeps the snackbars clear of the keyboard, a sheet's actions, the tab bar and the floating button. */
function useSnackbarPosition(hasAction: boolean): ViewStyle {
  const isSheetOpen = useModalStore((state) => state.sheet !== null && !state.isSheetClosing);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasAddButton = useQueryStore((state) => state.activeTab !== 'Worn');
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const tabBarHeight = insets.bottom + TAB_BAR_HEIGHT;

  if (isSheetOpen || isKeyboardVisible) return { top: insets.top + SPACING.sm };
  if (!hasAddButton) return { bottom: tabBarHeight + SPACING.md };
  if (width / fontScale < SIDE_BY_SIDE_MIN_WIDTH[hasAction ? 'withAction' : 'withoutAction'])
    return { bottom: tabBarHeight + ADD_BUTTON_CLEARANCE };
  return { bottom: tabBarHeight + SPACING.md, right: GUTTER + ADD_BUTTON_SIZE.width + SPACING.sm };
}

export function SnackbarHost(): ReactElement {
  const { snackbars, dismissSnackbar } = useSnackbarStore((state) => state);
  const position = useSnackbarPosition(snackbars.some(({ action }) => action));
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
