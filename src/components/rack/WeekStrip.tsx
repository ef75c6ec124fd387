import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getCardStyle } from '@/components/common/cardStyle';
import { Icon } from '@/components/common/Icon';
import { OccasionMarker } from '@/components/common/OccasionMarker';
import { Touchable } from '@/components/common/Touchable';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { createStylesHook, useTheme } from '@/hooks/presentation/useTheme';
import { formatDate } from '@/models/calendarDate';
import type { CalendarDate, DateRange } from '@/models/calendarDate';
import { formatDateRange, formatLongDate } from '@/models/labels';
import type { Outfit } from '@/models/outfit';
import { DAYS_PER_WEEK } from '@/models/week';
import type { WeekDay } from '@/models/week';

const MAX_MARKER_COUNT = 3;
const CELL_MARGIN = 2;

function describeOutfits(status: string, outfits: Outfit[]): string[] {
  if (outfits.length === 0) return [];
  const titles = outfits.slice(0, MAX_MARKER_COUNT).map(({ title }) => title);
  const remainingCount = outfits.length - titles.length;
  return [
    `${status}: ${titles.join(', ')}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}`,
  ];
}

function describeDay({ date, plannedOutfits, wornOutfits }: WeekDay, isToday: boolean): string {
  const contents = [
    ...describeOutfits('Planned', plannedOutfits),
    ...describeOutfits('Worn', wornOutfits),
  ];
  const dateLabel = `${isToday ? 'Today, ' : ''}${formatLongDate(date)}`;
  return `${dateLabel}. ${contents.join('. ') || 'Nothing planned'}`;
}

function DayMarkers({ day: { plannedOutfits, wornOutfits } }: { day: WeekDay }): ReactElement {
  const { colors } = useTheme();
  // A day with both kinds keeps one marker for a star.
  const tagCount = MAX_MARKER_COUNT - Math.min(1, wornOutfits.length);
  const outfits = [...plannedOutfits.slice(0, tagCount), ...wornOutfits].slice(0, MAX_MARKER_COUNT);
  if (outfits.length === 0) return <Icon name="add" size={14} color="fieldOutline" />;
  return (
    <>
      {outfits.map(({ id, status, occasion }) => (
        <View key={id} testID={`${status}-marker`}>
          {status === 'worn' ? (
            <Icon name="star" size={outfits.length < MAX_MARKER_COUNT ? 14 : 11} color="gold" />
          ) : (
            <OccasionMarker color={colors[occasion]} />
          )}
        </View>
      ))}
    </>
  );
}

interface WeekStripProps {
  week: DateRange;
  days: WeekDay[];
  today: CalendarDate;
  width: number;
  onDayPress: (day: WeekDay) => void;
}

export function WeekStrip({ week, days, today, width, onDayPress }: WeekStripProps): ReactElement {
  const styles = useStyles();
  // The outer targets extend to the screen's edges. On a narrow screen their padding shrinks, so
  // that the inner targets keep the minimum touch size.
  const edgePadding = Math.min(GUTTER - CELL_MARGIN, (width - DAYS_PER_WEEK * MIN_TOUCH_SIZE) / 2);
  const cellWidth = (width - 2 * edgePadding) / DAYS_PER_WEEK - 2 * CELL_MARGIN;
  return (
    <View style={styles.strip}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          This week
        </AppText>
        <AppText variant="body" color="textSecondary">
          {formatDateRange(week)}
        </AppText>
      </View>
      <View style={styles.days}>
        {days.map((day, index) => {
          const isToday = day.date === today;
          return (
            <Touchable
              key={day.date}
              accessibilityLabel={describeDay(day, isToday)}
              onPress={() => onDayPress(day)}
              style={[
                index === 0 && { paddingLeft: edgePadding },
                index === DAYS_PER_WEEK - 1 && { paddingRight: edgePadding },
              ]}
            >
              <View style={[styles.cell, isToday && styles.todayCell, { width: cellWidth }]}>
                <AppText
                  variant="caption"
                  color={isToday ? 'onTint' : 'textSecondary'}
                  maxScale="compact"
                >
                  {formatDate(day.date, 'ccc')}
                </AppText>
                <AppText variant="dayNumber" color={isToday ? 'onTint' : 'text'} maxScale="compact">
                  {formatDate(day.date, 'd')}
                </AppText>
                <View style={styles.markers}>
                  <DayMarkers day={day} />
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  strip: { flexGrow: 1, justifyContent: 'center' },
  days: { flexDirection: 'row' },
  cell: {
    ...getCardStyle(colors),
    alignItems: 'center',
    marginHorizontal: CELL_MARGIN,
    paddingVertical: SPACING.sm,
  },
  todayCell: { backgroundColor: colors.tint, borderColor: colors.primary },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 1.5, height: 16 },
}));
