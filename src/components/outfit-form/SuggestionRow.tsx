import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Icon } from '@/components/common/Icon';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/presentation/useAnnouncement';
import type { CalendarDate } from '@/models/calendarDate';
import { formatCount, formatShortDate } from '@/models/labels';
import type { OutfitSuggestion } from '@/models/suggestions';

const CHIP_BORDERS_HEIGHT = 2;

interface SuggestionRowProps {
  /** Null while loading. */
  suggestions: OutfitSuggestion[] | null;
  appliedSuggestion: OutfitSuggestion | null;
  isTitleEmpty: boolean;
  today: CalendarDate;
  onSelect: (suggestion: OutfitSuggestion) => void;
}

/** "Wear again". Its height does not depend on its content, so the sheet never jumps. */
export function SuggestionRow(props: SuggestionRowProps): ReactElement {
  const { suggestions, appliedSuggestion, isTitleEmpty, today, onSelect } = props;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.default);
  const minHeight =
    MIN_TOUCH_SIZE + CHIP_BORDERS_HEIGHT + TEXT_STYLES.label.lineHeight * (fontScale - 1);
  const historyText = appliedSuggestion
    ? `Last worn ${formatShortDate(appliedSuggestion.wornDate, today)} · ${formatCount(appliedSuggestion.wornCount, 'time')}`
    : undefined;
  useAnnouncement(historyText);

  if (historyText) {
    return (
      <View style={[styles.row, styles.items, { minHeight }]}>
        <Icon name="star" size={16} color="gold" />
        <AppText variant="label" color="textSecondary" aria-live="polite" style={styles.history}>
          {historyText}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={[styles.items, { minHeight }]}
    >
      <AppText variant="captionStrong" color="textSecondary">
        Wear again
      </AppText>
      {suggestions?.map((suggestion) => (
        <ChoiceChip
          key={suggestion.title}
          label={suggestion.title}
          accessibilityLabel={`Wear again: ${suggestion.title}`}
          onPress={() => onSelect(suggestion)}
          preset="muted"
          style={styles.chip}
        />
      ))}
      {suggestions?.length === 0 ? (
        <AppText variant="caption" color="textSecondary">
          {isTitleEmpty ? 'Type to find a look in your diary' : 'Nothing like it in your diary yet'}
        </AppText>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.sm, marginHorizontal: -GUTTER },
  items: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: GUTTER },
  chip: { maxWidth: 240, borderRadius: RADIUS.card },
  history: { flex: 1 },
});
