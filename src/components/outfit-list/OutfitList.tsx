import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { LIST_BOTTOM_PADDING } from '@/constants/layout';
import { isSectionHeader } from '@/models/listItems';
import type { ListItem } from '@/models/listItems';
import type { Outfit } from '@/models/outfit';

// Anchoring shifts the content when rows reorder, so the lists scroll explicitly instead.
const DISABLED_SCROLL_ANCHORING = { disabled: true };
/** The space between the caret and the keyboard: the rest of the field and its error. */
const KEYBOARD_CLEARANCE = 64;

function ListScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

function getItemKey(item: ListItem<Outfit>): string {
  return item.id;
}

export function getItemType(item: ListItem<Outfit>): string {
  return isSectionHeader(item) ? 'header' : 'row';
}

export type OutfitListRef<T extends Outfit> = FlashListRef<ListItem<T>>;

/** A virtualized list of section headers and outfits. */
export function OutfitList<T extends Outfit>(
  props: FlashListProps<ListItem<T>> & { ref: Ref<OutfitListRef<T>> },
): ReactElement {
  return (
    <FlashList
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      renderScrollComponent={ListScrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: LIST_BOTTOM_PADDING } });
