import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IMAGES } from '@/constants/images';
import { useTheme } from '@/hooks/presentation/useTheme';
import type { Occasion } from '@/models/outfit';

/** A miniature tag in the occasion's color. */
export function OccasionMarker({ occasion }: { occasion: Occasion }): ReactElement {
  const { colors } = useTheme();
  return <Image source={IMAGES.tagMarker} tintColor={colors[occasion]} style={styles.marker} />;
}

const styles = StyleSheet.create({ marker: { width: 10, height: 13 } });
