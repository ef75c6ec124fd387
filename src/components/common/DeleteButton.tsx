import type { ReactElement } from 'react';

import { Button } from './Button';

/** Deletes one outfit. It takes the smaller share of a `ButtonRow`. */
export function DeleteButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Button
      label="Delete"
      preset="destructive"
      icon="trash-outline"
      flexGrow={1}
      onPress={onPress}
    />
  );
}
