import type { ReactElement } from 'react';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { formatNumber } from '@/models/labels';

interface OverdueButtonProps {
  overdueCount: number;
  onPress: () => void;
}

export function OverdueButton({ overdueCount, onPress }: OverdueButtonProps): ReactElement {
  return (
    <ChoiceChip
      icon="arrow-up"
      preset="tinted"
      maxScale="compact"
      label={`${formatNumber(overdueCount)} overdue`}
      onPress={onPress}
    />
  );
}
