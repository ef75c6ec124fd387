import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ROW_EXPAND_DURATION_MS } from '@/constants/durations';
import { useEasedValue } from '@/hooks/presentation/useEasedValue';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';

interface CollapsibleProps {
  isExpanded: boolean;
  children: ReactNode;
}

/** Eases its height between 0 and that of `children`. It starts collapsed. */
export function Collapsible({ isExpanded, children }: CollapsibleProps): ReactElement {
  const [contentSize, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const height = useEasedValue(0, isExpanded ? contentSize.height : 0, ROW_EXPAND_DURATION_MS);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Animated.View style={[styles.container, heightStyle]}>
      <View onLayout={handleLayout} style={styles.content}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { position: 'absolute', left: 0, right: 0 },
});
