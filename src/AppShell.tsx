import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ReduceMotionContext } from '@/hooks/presentation/useReduceMotion';
import { useClockSynchronization } from '@/hooks/useClockSynchronization';
import { useReduceMotionPreference } from '@/hooks/useReduceMotionPreference';
import { useModalStore, useQueryStore } from '@/hooks/useStores';
import { DialogHost } from '@/modals/DialogHost';
import type { DialogHostProps } from '@/modals/DialogHost';
import { SheetHost } from '@/modals/SheetHost';
import { SnackbarHost } from '@/modals/SnackbarHost';
import { TabNavigator } from '@/navigation/TabNavigator';

/** Stacks the tabs, the sheet, the dialog and the snackbars. A modal hides what is under it from screen readers. */
export function AppShell({ DatePicker }: DialogHostProps): ReactElement {
  useClockSynchronization();
  const isMotionReduced = useReduceMotionPreference();
  const hasSheet = useModalStore((state) => state.sheet !== null);
  const isSheetClosing = useModalStore((state) => state.isSheetClosing);
  const hasDialog = useModalStore((state) => state.dialog !== null);
  const resetCount = useQueryStore((state) => state.resetCount);
  const hasModal = hasSheet || hasDialog;

  useEffect(() => Keyboard.dismiss(), [hasSheet, isSheetClosing, hasDialog]);

  return (
    <ReduceMotionContext value={isMotionReduced}>
      <View collapsable={false} aria-hidden={hasModal} style={styles.tabs}>
        <TabNavigator key={resetCount} />
      </View>
      <View collapsable={false} accessibilityViewIsModal={hasModal} style={styles.overlay}>
        <View collapsable={false} aria-hidden={hasDialog} style={styles.overlay}>
          <SheetHost />
        </View>
        <DialogHost DatePicker={DatePicker} />
        <SnackbarHost />
      </View>
    </ReduceMotionContext>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
