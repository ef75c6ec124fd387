import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, ButtonRow } from '@/components/common/Button';
import { DeleteButton } from '@/components/common/DeleteButton';
import { Field } from '@/components/common/Field';
import { PinnedTag } from '@/components/common/PinnedTag';
import { Sheet } from '@/components/common/Sheet';
import { SheetHeader } from '@/components/common/SheetHeader';
import { Stitching } from '@/components/common/Stitching';
import { IMAGES } from '@/constants/images';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook, useTheme } from '@/hooks/presentation/useTheme';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useActions } from '@/hooks/useStores';
import { formatDate } from '@/models/calendarDate';
import { formatShortDate } from '@/models/labels';
import type { WornOutfit } from '@/models/outfit';

import type { SheetState } from './SheetState';

/** With less room than this, the text moves under the tag. */
const MIN_TEXT_WIDTH = 150;

export function WornDetailSheet(props: SheetState & { outfit: WornOutfit }): ReactElement {
  const { outfit, isClosing, onClose } = props;
  const { id, title, occasion, plannedDate, wornDate, notes } = outfit;
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { deleteOutfit, unmarkOutfitWorn } = useActions();
  const runExclusively = useExclusiveAction();

  function writeAndClose(write: () => Promise<boolean>): void {
    void runExclusively(async () => {
      if (await write()) onClose();
    });
  }

  return (
    <Sheet
      isClosing={isClosing}
      onRequestClose={onClose}
      header={<SheetHeader title="From your diary" isSubtle onClose={onClose} />}
      footer={
        <ButtonRow>
          <DeleteButton onPress={() => writeAndClose(() => deleteOutfit(id))} />
          <Button
            label="Unmark worn"
            preset="neutral"
            icon="arrow-undo-outline"
            flexGrow={2}
            onPress={() => writeAndClose(() => unmarkOutfitWorn(outfit))}
          />
        </ButtonRow>
      }
    >
      <View style={styles.summary}>
        <PinnedTag occasion={occasion} />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="sheetTitle">{title}</AppText>
          <View style={styles.dateRow}>
            <Image source={IMAGES.starBadge} style={styles.star} />
            <View style={styles.dates}>
              <AppText variant="labelStrong">Worn {formatDate(wornDate, 'ccc d LLL yyyy')}</AppText>
              <AppText variant="body" color="textSecondary">
                {plannedDate === wornDate
                  ? 'Just as planned'
                  : `Planned for ${formatShortDate(plannedDate, wornDate)}`}
              </AppText>
            </View>
          </View>
        </View>
      </View>
      <Field label="Notes">
        <View style={styles.notes}>
          <Stitching color={colors.chipOutline} inset={0} borderRadius={RADIUS.card} />
          <AppText variant="paragraph" color={notes ? 'text' : 'textSecondary'} selectable>
            {notes ?? 'No notes for this look.'}
          </AppText>
        </View>
      </Field>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: SPACING.xl - SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dates: { flex: 1 },
  star: { width: 28, height: 28 },
  notes: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));
