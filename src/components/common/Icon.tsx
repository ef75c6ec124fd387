import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/presentation/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Paper's `settings.icon`: resolves Paper's icon names in Ionicons. */
export function renderPaperIcon(props: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return (
    <Ionicons aria-hidden name={props.name as IconName} size={props.size} color={props.color} />
  );
}
