import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/layout';
import { createStylesHook } from '@/hooks/presentation/useTheme';

import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({ icon, ...touchableProps }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
