import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInitialFocus } from '@/hooks/presentation/useInitialFocus';

import { AppText } from './AppText';

interface ModalTitleProps {
  children: string;
  /** For a sheet's fixed header, which must leave room for the content. */
  isCompact?: boolean;
}

/** The heading of a sheet or dialog. It takes screen-reader focus when the modal opens. */
export function ModalTitle({ children, isCompact }: ModalTitleProps): ReactElement {
  const viewRef = useInitialFocus();
  return (
    <View ref={viewRef} accessible role="heading" style={styles.container}>
      <AppText
        variant="sheetTitle"
        numberOfLines={isCompact ? 1 : undefined}
        maxScale={isCompact ? 'compact' : 'default'}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
