import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import type { ImageSourcePropType } from 'react-native';

import { IMAGES } from '@/constants/images';
import { ADD_BUTTON_CLEARANCE, RADIUS, SPACING } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';
import { createStylesHook } from '@/hooks/presentation/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';

const ILLUSTRATION_SIZE = { width: 200, height: 168 };
/** Below this height the illustration shrinks, to keep the action in view. */
const FULL_SIZE_MIN_HEIGHT = 460;
const COMPACT_SCALE = 0.6;

interface StatusMessageProps {
  illustration: ImageSourcePropType;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An illustrated empty or error state that fills its parent. */
export function StatusMessage(props: StatusMessageProps): ReactElement {
  const { illustration, title, message, action } = props;
  const styles = useStyles();
  const [{ height }, handleLayout] = useLayoutSize({ width: 0, height: FULL_SIZE_MIN_HEIGHT });
  const scale = height < FULL_SIZE_MIN_HEIGHT ? COMPACT_SCALE : 1;
  const imageSize = {
    width: ILLUSTRATION_SIZE.width * scale,
    height: ILLUSTRATION_SIZE.height * scale,
  };
  return (
    <ScrollView
      onLayout={handleLayout}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={[styles.illustration, imageSize]}>
        <View style={styles.backdrop} />
        <Image source={illustration} style={imageSize} />
      </View>
      <AppText variant="sheetTitle" role="heading" numberOfLines={6} style={styles.text}>
        {title}
      </AppText>
      <AppText variant="body" color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action ? (
        <View style={styles.action}>
          <Button preset="primary" {...action} />
        </View>
      ) : null}
    </ScrollView>
  );
}

export function ReadErrorMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <StatusMessage
      illustration={IMAGES.error}
      title="Couldn't show your looks"
      message="They are still stored on this phone."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
  backdrop: {
    position: 'absolute',
    height: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.wall,
  },
  text: { maxWidth: 310, textAlign: 'center' },
  action: { minWidth: 176, marginTop: SPACING.sm },
}));
