import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Stitching } from '@/components/common/Stitching';
import { RADIUS, SPACING } from '@/constants/layout';
import { OCCASION_MATERIALS, PALETTE, TAG } from '@/constants/materials';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import type { Occasion } from '@/models/outfit';

export function OccasionLabel({ occasion }: { occasion: Occasion }): ReactElement {
  const styles = useStyles();
  const { fabric, stitch } = OCCASION_MATERIALS[occasion];
  return (
    <View
      style={[styles.label, { backgroundColor: fabric }, occasion === 'Work' && styles.lightEdge]}
    >
      <Stitching color={stitch} inset={1.5} borderRadius={RADIUS.tag - 2} />
      <AppText variant="captionStrong" style={styles.text}>
        {occasion}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { borderRadius: RADIUS.tag, borderWidth: 1, borderColor: PALETTE.transparent },
  lightEdge: { borderColor: colors.fabricEdge },
  text: { paddingHorizontal: SPACING.sm + 1, paddingVertical: 3, color: TAG.text },
}));
