import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInitialFocus } from '@/hooks/presentation/useInitialFocus';

import { AppText } from './AppText';

// A sheet's header is fixed, so its title is capped to leave room for the content.
const PRESETS = {
  dialog: { variant: 'sheetTitle' },
  sheet: { variant: 'sheetTitle', maxScale: 'compact', numberOfLines: 1 },
  subtle: { variant: 'label', color: 'textSecondary', maxScale: 'compact' },
} as const;

interface ModalTitleProps {
  preset: keyof typeof PRESETS;
  children: string;
}

/** The heading of a sheet or dialog. It takes screen-reader focus when the modal opens. */
export function ModalTitle({ preset, children }: ModalTitleProps): ReactElement {
  const viewRef = useInitialFocus();
  return (
    <View ref={viewRef} accessible role="heading" style={styles.container}>
      <AppText {...PRESETS[preset]}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
