import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkCanvas } from '@/components/artwork/ArtworkCanvas';
import { Bracket } from '@/components/artwork/Bracket';
import { POLE_CENTER_Y, RAIL_HEIGHT, RailBackdrop } from '@/components/artwork/RailBackdrop';
import { useTheme } from '@/hooks/presentation/useTheme';

const BRACKET_INSET = 22;
const BRACKET_BOUNDS = { x: -16, y: -POLE_CENTER_Y, width: 36, height: POLE_CENTER_Y + 16 };

/**
 * The wall, the pole and a bracket at each edge of the parent. The wall is drawn once at `maxWidth`
 * and clipped by the parent, so adding or removing a hanger redraws nothing.
 */
export const RailFixture = memo(function RailFixture(props: { maxWidth: number }): ReactElement {
  const { maxWidth } = props;
  const { colors } = useTheme();
  return (
    <>
      <ArtworkCanvas bounds={{ x: 0, y: 0, width: maxWidth, height: RAIL_HEIGHT }}>
        <RailBackdrop width={maxWidth} colors={colors} />
      </ArtworkCanvas>
      {['left', 'right'].map((edge) => (
        <View key={edge} style={[styles.bracket, { [edge]: BRACKET_INSET }]}>
          <ArtworkCanvas bounds={BRACKET_BOUNDS}>
            <Bracket />
          </ArtworkCanvas>
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({ bracket: { position: 'absolute', top: POLE_CENTER_Y } });
