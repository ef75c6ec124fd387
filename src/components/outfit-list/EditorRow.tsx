import { createContext, use } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { OccasionSwatch } from '@/components/common/OccasionSwatch';
import { Touchable } from '@/components/common/Touchable';
import { AUTOSAVE_CAPTION, EditorActions } from '@/components/outfit-form/EditorActions';
import { OutfitForm } from '@/components/outfit-form/OutfitForm';
import { PinOverlay } from '@/components/outfit-form/PinOverlay';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';
import type { OutfitEditorController } from '@/models/formControllers';

import { Collapsible } from './Collapsible';
import { useRowStyles } from './rowStyles';

/**
 * The draft lives outside the list, because rows are recycled. It reaches this row by context, so a
 * keystroke renders neither the list nor another row.
 */
export const InlineEditorContext = createContext<OutfitEditorController | null>(null);

export function EditorRow(): ReactElement | null {
  const editor = use(InlineEditorContext);
  const styles = useStyles();
  const rowStyles = useRowStyles();
  if (!editor) return null;

  const { title, form, isPinning, isClosing } = editor;
  return (
    <View style={[rowStyles.container, isClosing && styles.inert]}>
      <View style={[rowStyles.card, styles.card]}>
        <Touchable
          accessibilityLabel={`${title}, ${form.draft.occasion}, editing`}
          aria-expanded
          onPress={editor.requestClose}
          style={rowStyles.content}
        >
          <OccasionSwatch occasion={form.draft.occasion} />
          <View style={styles.titles}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {AUTOSAVE_CAPTION}
            </AppText>
          </View>
          <Icon name="chevron-up" size={18} color="textSecondary" />
        </Touchable>
        <Collapsible isExpanded={!isClosing}>
          <View style={styles.body}>
            <OutfitForm form={form} />
            <EditorActions editor={editor} />
          </View>
        </Collapsible>
        {isPinning ? <PinOverlay tagPosition="bottom" occasion={form.draft.occasion} /> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  inert: { pointerEvents: 'none' },
  card: { borderColor: colors.chipOutline, boxShadow: `0 4px 14px -4px ${colors.shadow}` },
  titles: { flex: 1, gap: 2 },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
}));
