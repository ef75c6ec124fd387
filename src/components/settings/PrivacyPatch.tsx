import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArtworkCanvas } from '@/components/artwork/ArtworkCanvas';
import { FabricPatch } from '@/components/artwork/FabricPatch';
import { insetBounds } from '@/components/artwork/paths';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/presentation/useLayoutSize';
import { createStylesHook } from '@/hooks/presentation/useTheme';

export function PrivacyPatch(): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const bounds = { x: 0, y: 0, ...size };
  return (
    <View accessible onLayout={handleLayout} style={styles.patch}>
      {size.width > 0 ? (
        <ArtworkCanvas bounds={insetBounds(bounds, -SPACING.md)}>
          <FabricPatch material="linen" bounds={bounds} />
        </ArtworkCanvas>
      ) : null}
      <View style={styles.content}>
        <Icon name="lock-closed" size={24} color="onLinen" />
        <View style={styles.texts}>
          <AppText variant="rowTitle" color="onLinen">
            No data leaves this device
          </AppText>
          <AppText variant="body" color="onLinen">
            No account, no internet, no tracking.
          </AppText>
          <AppText variant="caption" color="onLinen">
            Not included in cloud backups. If you remove the app or lose this phone, your looks go
            with it.
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  patch: { borderRadius: RADIUS.search, backgroundColor: colors.linen },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  texts: { flex: 1, gap: SPACING.xs },
}));
