import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DOUBLE_TAP_TIMEOUT_MS, FADE_DURATION_MS } from '@/constants/durations';
import { RADIUS, SPACING } from '@/constants/layout';
import { useEasedValue } from '@/hooks/presentation/useEasedValue';
import { useTheme } from '@/hooks/presentation/useTheme';
import type { ScrollAnchor } from '@/models/formControllers';

import { ButtonRow } from './Button';
import { ContentScrollView } from './ContentScrollView';
import { ModalTitle } from './ModalTitle';

interface AppDialogProps {
  title: string;
  /** Called by the scrim, Back and the escape gesture. */
  onDismiss: () => void;
  buttons: ReactNode;
  isWide?: boolean;
  scrollAnchor?: ScrollAnchor;
  children: ReactNode;
}

export function AppDialog(props: AppDialogProps): ReactElement {
  const { title, onDismiss, buttons, isWide, scrollAnchor, children } = props;
  const { colors } = useTheme();
  const opacity = useEasedValue(0, 1, FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // The second tap of a double tap must not dismiss or answer the dialog that the first one opened.
  const [isBlockingTouches, setIsBlockingTouches] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setIsBlockingTouches, DOUBLE_TAP_TIMEOUT_MS, false);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* Dialog is positioned absolutely, so it needs a parent inside the keyboard padding. */}
        <View style={styles.fill}>
          <Dialog
            visible
            onDismiss={onDismiss}
            style={[styles.dialog, { borderColor: colors.divider }, isWide && styles.wideDialog]}
          >
            <ContentScrollView
              anchor={scrollAnchor}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              <ModalTitle preset="dialog">{title}</ModalTitle>
              {children}
            </ContentScrollView>
            <View style={styles.buttons}>
              <ButtonRow>{buttons}</ButtonRow>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
      {isBlockingTouches ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null}
    </Animated.View>
  );
}

export const DIALOG_PADDING = 20;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    flexShrink: 1,
    // On iOS Paper splits the dialog into two views, and only this limit reaches the inner one.
    maxHeight: '100%',
    borderWidth: 1,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  wideDialog: { marginHorizontal: SPACING.md },
  // Dialog adds a top margin to its first child.
  scrollView: { marginTop: DIALOG_PADDING },
  content: { gap: SPACING.sm, paddingHorizontal: DIALOG_PADDING },
  buttons: { padding: DIALOG_PADDING },
});
