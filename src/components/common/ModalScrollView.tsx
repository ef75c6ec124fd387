import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** The end of the content that holds the focused field. */
export type ScrollAnchor = 'start' | 'end';

/** The body of a sheet or dialog. It keeps `anchor` in view as the keyboard resizes it. */
export function ModalScrollView(props: ScrollViewProps & { anchor?: ScrollAnchor }): ReactElement {
  const { anchor, style, ...scrollViewProps } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToAnchor = useLatestCallback(() => {
    if (anchor === 'start') scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    if (anchor === 'end') scrollViewRef.current?.scrollToEnd({ animated: false });
  });
  useEffect(scrollToAnchor, [anchor, scrollToAnchor]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToAnchor}
      onContentSizeChange={scrollToAnchor}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.scrollView, style]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
