import type { ReactElement } from 'react';

import { useModalStore } from '@/hooks/useStores';

import { EditorSheet } from './EditorSheet';
import { QuickAddSheet } from './QuickAddSheet';
import { SettingsSheet } from './SettingsSheet';
import { WornDetailSheet } from './WornDetailSheet';

export function SheetHost(): ReactElement | null {
  const { sheet, sheetKey, isSheetClosing, closeSheet } = useModalStore((state) => state);
  if (!sheet) return null;

  const sheetState = { isClosing: isSheetClosing, onClose: () => closeSheet(sheet) };
  switch (sheet.type) {
    case 'quickAdd':
      return <QuickAddSheet key={sheetKey} {...sheetState} plannedDate={sheet.plannedDate} />;
    case 'editor':
      return <EditorSheet key={sheetKey} {...sheetState} outfit={sheet.outfit} />;
    case 'wornDetail':
      return <WornDetailSheet key={sheetKey} {...sheetState} outfit={sheet.outfit} />;
    case 'settings':
      return <SettingsSheet key={sheetKey} {...sheetState} />;
  }
}
