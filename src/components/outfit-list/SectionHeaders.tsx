import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GUTTER, RADIUS, SECTION_HEADER_HEIGHT, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import { formatDate } from '@/models/calendarDate';
import type { CalendarDate } from '@/models/calendarDate';
import { formatCount, formatShortDate, getRelativeDayName } from '@/models/labels';

interface DateHeaderProps {
  date: CalendarDate;
  today: CalendarDate;
}

export const DateHeader = memo(function DateHeader({ date, today }: DateHeaderProps): ReactElement {
  const styles = useStyles();
  const relativeDayName = getRelativeDayName(date, today);
  const dateLabel = formatShortDate(date, today);
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="heading">{relativeDayName ?? dateLabel}</AppText>
      {relativeDayName ? (
        <AppText variant="body" color="textSecondary">
          {dateLabel}
        </AppText>
      ) : null}
      {date < today ? (
        <View style={styles.overdueBadge}>
          <AppText variant="captionStrong" color="onTint">
            Overdue
          </AppText>
        </View>
      ) : null}
    </View>
  );
});

interface MonthHeaderProps {
  date: CalendarDate;
  outfitCount: number;
}

export const MonthHeader = memo(function MonthHeader(props: MonthHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={[styles.header, styles.monthHeader]}>
      <AppText variant="heading">{formatDate(props.date, 'LLLL yyyy')}</AppText>
      <AppText variant="body" color="textSecondary">
        {formatCount(props.outfitCount, 'look')}
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: SECTION_HEADER_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  monthHeader: { justifyContent: 'space-between' },
  overdueBadge: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
}));
