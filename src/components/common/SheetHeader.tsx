import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalTitle } from './ModalTitle';

interface SheetHeaderProps {
  title: string;
  caption?: string;
  /** For a sheet whose content has its own headline. */
  isSubtle?: boolean;
  onClose: () => void;
  /** Shown at the leading edge. */
  children?: ReactNode;
}

export function SheetHeader(props: SheetHeaderProps): ReactElement {
  const { title, caption, isSubtle, onClose, children } = props;
  return (
    <View style={styles.header}>
      {children}
      <View style={styles.titles}>
        <ModalTitle preset={isSubtle ? 'subtle' : 'sheet'}>{title}</ModalTitle>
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
