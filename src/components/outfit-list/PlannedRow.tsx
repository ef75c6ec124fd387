import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createAccessibilityAction } from '@/components/common/accessibilityAction';
import { Icon } from '@/components/common/Icon';
import { OccasionSwatch } from '@/components/common/OccasionSwatch';
import { Touchable } from '@/components/common/Touchable';
import type { CalendarDate } from '@/models/calendarDate';
import { formatShortDate, getRelativeDayName } from '@/models/labels';
import type { Outfit } from '@/models/outfit';

import { useRowStyles } from './rowStyles';
import { RowSummary } from './RowSummary';
import { SwipeToDelete } from './SwipeToDelete';

interface PlannedRowProps {
  outfit: Outfit;
  today: CalendarDate;
  isSwiped: boolean;
  onSwipe: (swipedId: string | null) => void;
  onOpen: (id: string) => void;
  onDelete: (id: string) => void;
}

export const PlannedRow = memo(function PlannedRow(props: PlannedRowProps): ReactElement {
  const { outfit, today, isSwiped, onSwipe, onOpen, onDelete } = props;
  const { id, title, occasion, plannedDate } = outfit;
  const rowStyles = useRowStyles();
  const dateLabel = getRelativeDayName(plannedDate, today) ?? formatShortDate(plannedDate, today);
  const overdueSuffix = plannedDate < today ? ', Overdue' : '';

  return (
    <View style={rowStyles.container}>
      <SwipeToDelete
        outfitId={id}
        isSwiped={isSwiped}
        onSwipedChange={(isOpen) => onSwipe(isOpen ? id : null)}
        onDelete={() => onDelete(id)}
      >
        <View style={rowStyles.card}>
          <Touchable
            accessibilityLabel={`${title}, ${occasion}, ${dateLabel}${overdueSuffix}`}
            aria-expanded={false}
            {...createAccessibilityAction('Delete', () => onDelete(id))}
            disabled={isSwiped}
            onPress={() => onOpen(id)}
            style={rowStyles.content}
          >
            <OccasionSwatch occasion={occasion} />
            <RowSummary outfit={outfit} />
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        </View>
      </SwipeToDelete>
    </View>
  );
});
