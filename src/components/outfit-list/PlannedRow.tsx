import { useRecyclingState } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { OccasionSwatch } from '@/components/common/OccasionSwatch';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import type { CalendarDate } from '@/models/calendarDate';
import { formatShortDate, getRelativeDayName } from '@/models/labels';
import type { Outfit } from '@/models/outfit';

import { DELETE_ACCESSIBILITY_ACTIONS, useRowStyles } from './rowStyles';
import { RowSummary } from './RowSummary';

const DELETE_BUTTON_WIDTH = 88;

interface PlannedRowProps {
  outfit: Outfit;
  today: CalendarDate;
  onOpen: (outfit: Outfit) => void;
  onDelete: (id: string) => void;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

export const PlannedRow = memo(function PlannedRow(props: PlannedRowProps): ReactElement {
  const { outfit, today, onOpen, onDelete, onSwipeStart } = props;
  const { id, title, occasion, plannedDate } = outfit;
  const styles = useStyles();
  const rowStyles = useRowStyles();

  // A recycled row must not inherit the previous outfit's swipe state.
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [id]);
  useLayoutEffect(() => swipeableRef.current?.reset(), [id]);

  const dateLabel = getRelativeDayName(plannedDate, today) ?? formatShortDate(plannedDate, today);
  const overdueSuffix = plannedDate < today ? ', Overdue' : '';

  return (
    <View style={rowStyles.container}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        onSwipeableOpenStartDrag={() => {
          setIsSwiped(true, true);
          onSwipeStart(swipeableRef.current);
        }}
        onSwipeableWillClose={() => setIsSwiped(false, true)}
        renderRightActions={() => (
          <View aria-hidden={!isSwiped} style={styles.deleteContainer}>
            <View style={styles.deleteBackground} />
            <Touchable
              accessibilityLabel="Delete"
              onPress={() => onDelete(id)}
              style={styles.deleteButton}
            >
              <Icon name="trash-outline" size={22} color="onPrimary" />
              <AppText variant="captionStrong" color="onPrimary">
                Delete
              </AppText>
            </Touchable>
          </View>
        )}
      >
        <View style={rowStyles.card}>
          <Touchable
            accessibilityLabel={`${title}, ${occasion}, ${dateLabel}${overdueSuffix}`}
            aria-expanded={false}
            accessibilityActions={DELETE_ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete(id)
            }
            onPress={() => !isSwiped && onOpen(outfit)}
            style={rowStyles.content}
          >
            <OccasionSwatch occasion={occasion} />
            <RowSummary outfit={outfit} />
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        </View>
      </ReanimatedSwipeable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  swipeable: { overflow: 'visible' },
  deleteContainer: { width: DELETE_BUTTON_WIDTH },
  // Extends under the card's rounded corners.
  deleteBackground: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: -2 * RADIUS.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
