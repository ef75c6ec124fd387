import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Field } from '@/components/common/Field';
import { OccasionMarker } from '@/components/common/OccasionMarker';
import { Stitching } from '@/components/common/Stitching';
import { FABRIC_IMAGES } from '@/constants/images';
import { SPACING } from '@/constants/layout';
import { OCCASION_MATERIALS, PALETTE, TAG } from '@/constants/materials';
import { useTheme } from '@/hooks/presentation/useTheme';
import { OCCASIONS } from '@/models/outfit';
import type { Occasion } from '@/models/outfit';

const CHIP_RADIUS = 10;
/** Chips wrap in pairs, so a narrow form shows two rows of two. */
const OCCASION_PAIRS = [OCCASIONS.slice(0, 2), OCCASIONS.slice(2)];
/** At the default text size. */
const MIN_PAIR_WIDTH = 154;

interface OccasionChipProps {
  occasion: Occasion;
  isSelected: boolean;
  onPress: () => void;
}

function OccasionChip({ occasion, isSelected, onPress }: OccasionChipProps): ReactElement {
  const { colors } = useTheme();
  const { stitch } = OCCASION_MATERIALS[occasion];
  const selectedStyle = { backgroundColor: PALETTE.transparent, borderColor: colors.fabricEdge };
  return (
    <View style={styles.chipContainer}>
      {isSelected ? (
        <Image source={FABRIC_IMAGES[occasion]} fadeDuration={0} style={styles.fabric} />
      ) : null}
      <ChoiceChip
        label={occasion}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.chip, isSelected && selectedStyle]}
        textStyle={[styles.text, isSelected && styles.selectedText]}
      />
      <View style={styles.marker}>
        <OccasionMarker color={isSelected ? TAG.text : colors[occasion]} />
      </View>
      {isSelected ? <Stitching color={stitch} inset={3} borderRadius={CHIP_RADIUS - 3} /> : null}
    </View>
  );
}

interface OccasionFieldProps {
  value: Occasion;
  onChange: (occasion: Occasion) => void;
}

export function OccasionField({ value, onChange }: OccasionFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Field label="Occasion">
      <View style={styles.pairs}>
        {OCCASION_PAIRS.map((pair) => (
          <View key={pair[0]} style={[styles.pair, { flexBasis: MIN_PAIR_WIDTH * fontScale }]}>
            {pair.map((occasion) => (
              <OccasionChip
                key={occasion}
                occasion={occasion}
                isSelected={occasion === value}
                onPress={() => onChange(occasion)}
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  chipContainer: { flex: 1 },
  chip: { borderRadius: CHIP_RADIUS },
  fabric: { position: 'absolute', width: '100%', height: '100%', borderRadius: CHIP_RADIUS },
  marker: { position: 'absolute', top: 10, alignSelf: 'center', pointerEvents: 'none' },
  text: { marginTop: 24, marginBottom: 7, marginLeft: SPACING.xs, marginRight: SPACING.xs },
  selectedText: { color: TAG.text },
});
