import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';

import { AppText } from './AppText';

/** Fills the screen below the status bar. */
export function Screen(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: top }]} {...props} />;
}

interface ScreenHeaderProps {
  title: string;
  subtitle: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="body" color="textSecondary" maxScale="compact">
          {subtitle}
        </AppText>
        <AppText variant="screenTitle" role="heading" maxScale="compact">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
}));
