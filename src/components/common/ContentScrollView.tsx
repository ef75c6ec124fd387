import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { PALETTE } from '@/constants/materials';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import type { ScrollAnchor } from '@/models/formControllers';

/** Covers the border and rounding. */
const OVERFLOW_TOLERANCE = 2;

/**
 * Scrollable content above a fixed footer, with a divider while it overflows. It keeps `anchor` in
 * view as the keyboard resizes it.
 */
export function ContentScrollView(
  props: ScrollViewProps & { anchor?: ScrollAnchor },
): ReactElement {
  const { anchor, style, ...scrollViewProps } = props;
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + OVERFLOW_TOLERANCE;

  const scrollToAnchor = useLatestCallback(() => {
    if (anchor === 'start') scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    if (anchor === 'end') scrollViewRef.current?.scrollToEnd({ animated: false });
  });
  useEffect(scrollToAnchor, [anchor, viewportHeight, contentHeight, scrollToAnchor]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.scrollView, isOverflowing && styles.overflowing, style]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { borderBottomWidth: 1, borderBottomColor: PALETTE.transparent },
  overflowing: { borderBottomColor: colors.chipOutline },
}));
