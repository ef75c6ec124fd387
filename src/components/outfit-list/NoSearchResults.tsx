import type { ReactElement } from 'react';

import { StatusMessage } from '@/components/common/StatusMessage';
import { IMAGES } from '@/constants/images';

interface NoSearchResultsProps {
  query: string;
  onClear: () => void;
}

export function NoSearchResults({ query, onClear }: NoSearchResultsProps): ReactElement {
  return (
    <StatusMessage
      illustration={IMAGES.noResults}
      title={`No looks match '${query.trim()}'`}
      message="Try part of a title, or an occasion."
      action={{ label: 'Clear', onPress: onClear }}
    />
  );
}
