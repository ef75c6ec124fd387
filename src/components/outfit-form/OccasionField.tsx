import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Field } from '@/components/common/Field';
import { Stitching } from '@/components/common/Stitching';
import { FABRIC_IMAGES } from '@/constants/images';
import { SPACING } from '@/constants/layout';
import { OCCASION_MATERIALS, PALETTE, TAG } from '@/constants/materials';
import { useTheme } from '@/hooks/presentation/useTheme';
import { OCCASIONS } from '@/models/outfit';
import type { Occasion } from '@/models/outfit';

const CHIP_RADIUS = 8;
/** Chips wrap in pairs, so a narrow form shows two rows of two. */
const OCCASION_PAIRS = [OCCASIONS.slice(0, 2), OCCASIONS.slice(2)];

interface OccasionChipProps {
  occasion: Occasion;
  isSelected: boolean;
  onPress: () => void;
}

function OccasionChip({ occasion, isSelected, onPress }: OccasionChipProps): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: PALETTE.transparent, borderColor: colors.fabricEdge };
  return (
    <View style={styles.chipContainer}>
      {isSelected ? <Image source={FABRIC_IMAGES[occasion]} style={styles.fabric} /> : null}
      <ChoiceChip
        label={occasion}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.chip, isSelected && selectedStyle]}
        textStyle={isSelected && styles.selectedText}
      />
      <Stitching
        color={isSelected ? OCCASION_MATERIALS[occasion].stitch : colors[occasion]}
        inset={SPACING.xs}
        borderRadius={CHIP_RADIUS - 3}
      />
    </View>
  );
}

interface OccasionFieldProps {
  value: Occasion;
  onChange: (occasion: Occasion) => void;
}

export function OccasionField({ value, onChange }: OccasionFieldProps): ReactElement {
  return (
    <Field label="Occasion">
      <View style={styles.pairs}>
        {OCCASION_PAIRS.map((pair) => (
          <View key={pair[0]} style={styles.pair}>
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
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  pair: {
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    gap: SPACING.xs + 2,
    maxWidth: '100%',
  },
  chipContainer: { flexGrow: 1, minWidth: 70 },
  chip: { borderRadius: CHIP_RADIUS },
  fabric: { position: 'absolute', width: '100%', height: '100%', borderRadius: CHIP_RADIUS },
  selectedText: { color: TAG.text },
});
