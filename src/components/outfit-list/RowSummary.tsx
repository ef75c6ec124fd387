import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';
import type { Outfit } from '@/models/outfit';

import { OccasionLabel } from './OccasionLabel';

/** The title, the occasion and the start of the notes, as both lists show them. */
export function RowSummary({ outfit }: { outfit: Outfit }): ReactElement {
  return (
    <View style={styles.summary}>
      <AppText variant="rowTitle" style={styles.title}>
        {outfit.title}
      </AppText>
      <View style={styles.details}>
        <OccasionLabel occasion={outfit.occasion} />
        {outfit.notes ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.notes}>
            {outfit.notes.replaceAll('\n', ' ')}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACING.xs },
  // A right-to-left title would otherwise align to the other edge.
  title: { textAlign: 'left' },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  notes: { flex: 1 },
});
