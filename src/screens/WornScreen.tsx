import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Screen, ScreenHeader } from '@/components/common/Screen';
import { ReadErrorMessage, StatusMessage } from '@/components/common/StatusMessage';
import { NoSearchResults } from '@/components/outfit-list/NoSearchResults';
import { OutfitList } from '@/components/outfit-list/OutfitList';
import type { OutfitListRef } from '@/components/outfit-list/OutfitList';
import { SearchField } from '@/components/outfit-list/SearchField';
import { MonthHeader } from '@/components/outfit-list/SectionHeaders';
import { WornRow } from '@/components/outfit-list/WornRow';
import { IMAGES } from '@/constants/images';
import { useOutfitSearch } from '@/hooks/useOutfitSearch';
import { useActions, useModalStore, useQueryStore, useToday } from '@/hooks/useStores';
import { formatCount } from '@/models/labels';
import { groupByWornMonth, isSectionHeader } from '@/models/listItems';
import type { WornOutfit } from '@/models/outfit';

import type { TabScreenProps } from './TabScreenProps';

export function WornScreen({ navigation }: TabScreenProps<'Worn'>): ReactElement {
  const today = useToday();
  const { status, data: outfits } = useQueryStore((state) => state.wornOutfits);
  const refreshQueries = useQueryStore((state) => state.refreshQueries);
  const openSheet = useModalStore((state) => state.openSheet);
  const { deleteOutfit } = useActions();
  const openDetail = useLatestCallback((outfit: WornOutfit) =>
    openSheet({ type: 'wornDetail', outfit }),
  );

  const [query, setQuery] = useState('');
  const matches = useOutfitSearch(outfits, query);
  const items = useMemo(() => groupByWornMonth(matches), [matches]);

  const listRef = useRef<OutfitListRef<WornOutfit>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderContent(): ReactNode {
    if (status === 'loading') return null;
    if (status === 'error') return <ReadErrorMessage onRetry={refreshQueries} />;
    if (outfits.length === 0) {
      return (
        <StatusMessage
          illustration={IMAGES.emptyDiary}
          title="Your style diary starts with your first pinned look."
          message="Hold a hanger to pin it as worn."
          action={{ label: 'Go to your rack', onPress: () => navigation.navigate('Rack') }}
        />
      );
    }
    if (items.length === 0) return <NoSearchResults query={query} onClear={() => setQuery('')} />;
    return (
      <OutfitList
        ref={listRef}
        data={items}
        renderItem={({ item }) =>
          isSectionHeader(item) ? (
            <MonthHeader date={item.sectionDate} outfitCount={item.outfitCount} />
          ) : (
            <WornRow outfit={item} today={today} onOpen={openDetail} onDelete={deleteOutfit} />
          )
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Style diary"
        subtitle={
          outfits?.length ? `${formatCount(outfits.length, 'look')} pinned` : 'What you wore'
        }
      />
      {outfits?.length === 0 ? null : <SearchField query={query} onChange={setQuery} />}
      {renderContent()}
    </Screen>
  );
}
