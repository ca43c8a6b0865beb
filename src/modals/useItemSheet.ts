import {useState} from 'react';

import type {SheetProps} from './BottomSheet';

interface ItemSheet {
  /** Stays set after the sheet has closed, for the action or sheet that follows it. */
  itemId: string | null;
  openSheet: (itemId: string) => void;
  sheetProps: SheetProps;
}

/**
 * One sheet for all the rows of a virtualised list. A sheet inside a row would close, or pass to
 * another item, when turning the phone recycles that row.
 */
export function useItemSheet(): ItemSheet {
  const [itemId, setItemId] = useState<string | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    itemId,
    openSheet(id) {
      setItemId(id);
      setIsVisible(true);
    },
    sheetProps: {isVisible, onClose: () => setIsVisible(false)},
  };
}
