import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { ReadErrorMessage, StatusMessage } from '@/components/common/StatusMessage';
import { IMAGES } from '@/constants/images';

import { SearchField } from './SearchField';

interface SearchableContentProps {
  result: { status: 'loading' | 'error' | 'success'; data?: unknown[] };
  matchCount: number;
  query: string;
  onQueryChange: (query: string) => void;
  onRetry: () => void;
  /** Measures the area under the search field. */
  onLayout?: ViewProps['onLayout'];
  /** Replaces the search field too. */
  emptyState: ReactElement;
  /** The list of matches. */
  children: ReactNode;
}

/** A search field above a list, or above its error or no-result state. */
export function SearchableContent(props: SearchableContentProps): ReactElement {
  const { result, matchCount, query, onQueryChange, onRetry, onLayout } = props;
  const isEmpty = result.data?.length === 0;
  // A query left in the hidden field would hide the next outfit that is added.
  useEffect(() => {
    if (isEmpty && query !== '') onQueryChange('');
  }, [isEmpty, query, onQueryChange]);
  if (isEmpty) return props.emptyState;

  function renderResult(): ReactNode {
    if (result.status === 'loading') return null;
    if (result.status === 'error') return <ReadErrorMessage onRetry={onRetry} />;
    if (matchCount > 0) return props.children;
    return (
      <StatusMessage
        illustration={IMAGES.noResults}
        title={`No looks match '${query.trim()}'`}
        message="Try part of a title, or an occasion."
        action={{ label: 'Clear', onPress: () => onQueryChange('') }}
      />
    );
  }

  return (
    <>
      <SearchField query={query} onChange={onQueryChange} />
      <View onLayout={onLayout} style={styles.result}>
        {renderResult()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ result: { flex: 1 } });
