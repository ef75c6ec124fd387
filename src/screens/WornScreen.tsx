import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Screen, ScreenHeader } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { OutfitList } from '@/components/outfit-list/OutfitList';
import type { OutfitListRef } from '@/components/outfit-list/OutfitList';
import { SearchableContent } from '@/components/outfit-list/SearchableContent';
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
  const result = useQueryStore((state) => state.wornOutfits);
  const refreshQueries = useQueryStore((state) => state.refreshQueries);
  const openSheet = useModalStore((state) => state.openSheet);
  const { deleteOutfit } = useActions();
  const openDetail = useLatestCallback((outfit: WornOutfit) =>
    openSheet({ type: 'wornDetail', outfit }),
  );

  const [query, setQuery] = useState('');
  const matches = useOutfitSearch(result.data, query);
  const items = useMemo(() => groupByWornMonth(matches), [matches]);

  const listRef = useRef<OutfitListRef<WornOutfit>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const outfitCount = result.data?.length;
  return (
    <Screen>
      <ScreenHeader
        title="Style diary"
        subtitle={outfitCount ? `${formatCount(outfitCount, 'look')} pinned` : 'What you wore'}
      />
      <SearchableContent
        result={result}
        matchCount={matches.length}
        query={query}
        onQueryChange={setQuery}
        onRetry={refreshQueries}
        emptyState={
          <StatusMessage
            illustration={IMAGES.emptyDiary}
            title="Your style diary starts with your first pinned look."
            message="Hold a hanger to pin it as worn."
            action={{ label: 'Go to your rack', onPress: () => navigation.navigate('Rack') }}
          />
        }
      >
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
      </SearchableContent>
    </Screen>
  );
}
