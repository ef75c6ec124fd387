import { memo } from 'react';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { createAccessibilityAction } from '@/components/common/accessibilityAction';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { IMAGES } from '@/constants/images';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import { formatDate } from '@/models/calendarDate';
import type { CalendarDate } from '@/models/calendarDate';
import { formatShortDate } from '@/models/labels';
import type { WornOutfit } from '@/models/outfit';

import { useRowStyles } from './rowStyles';
import { RowSummary } from './RowSummary';

interface WornRowProps {
  outfit: WornOutfit;
  today: CalendarDate;
  onOpen: (outfit: WornOutfit) => void;
  onDelete: (id: string) => void;
}

export const WornRow = memo(function WornRow(props: WornRowProps): ReactElement {
  const { outfit, today, onOpen, onDelete } = props;
  const { id, title, occasion, wornDate } = outfit;
  const styles = useStyles();
  const rowStyles = useRowStyles();
  return (
    <View style={rowStyles.container}>
      <Touchable
        accessibilityLabel={`${title}, ${occasion}, Worn ${formatShortDate(wornDate, today)}`}
        {...createAccessibilityAction('Delete', () => onDelete(id))}
        onPress={() => onOpen(outfit)}
        style={[rowStyles.card, rowStyles.content]}
      >
        <View style={styles.date}>
          <AppText variant="caption" color="textSecondary" maxScale="compact">
            {formatDate(wornDate, 'ccc')}
          </AppText>
          <AppText variant="sheetTitle" maxScale="compact">
            {formatDate(wornDate, 'd')}
          </AppText>
        </View>
        <View style={styles.divider} />
        <RowSummary outfit={outfit} />
        <Image testID="star-badge" source={IMAGES.starBadge} fadeDuration={0} style={styles.star} />
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  date: { alignItems: 'center', minWidth: 36 },
  divider: {
    alignSelf: 'stretch',
    width: 1,
    marginVertical: SPACING.xs,
    backgroundColor: colors.divider,
  },
  star: { width: 36, height: 36 },
}));
