/** What `SheetHost` gives every sheet. */
export interface SheetState {
  isClosing: boolean;
  onClose: () => void;
}
