import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalTitle } from './ModalTitle';

interface SheetHeaderProps {
  title: string;
  caption?: string;
  onClose: () => void;
  /** Shown at the leading edge. */
  children?: ReactNode;
}

export function SheetHeader({ title, caption, onClose, children }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {children}
      <View style={styles.titles}>
        <ModalTitle isCompact>{title}</ModalTitle>
        {caption ? (
          <AppText variant="caption" color="textSecondary" maxScale="compact">
            {caption}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
