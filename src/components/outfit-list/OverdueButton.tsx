import type { ReactElement } from 'react';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { useTheme } from '@/hooks/presentation/useTheme';
import { formatNumber } from '@/models/labels';

interface OverdueButtonProps {
  overdueCount: number;
  onPress: () => void;
}

export function OverdueButton({ overdueCount, onPress }: OverdueButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ChoiceChip
      icon="arrow-up"
      iconColor="onTint"
      maxScale="compact"
      label={`${formatNumber(overdueCount)} overdue`}
      onPress={onPress}
      style={{ backgroundColor: colors.tint, borderColor: colors.tint }}
      textStyle={{ color: colors.onTint }}
    />
  );
}
