import { createContext, useContext } from 'react';

export interface ItemOverlayState {
  kind: 'menu' | 'destinations' | 'folder' | 'rename' | 'resize';
  itemId: string;
}

type OpenItemOverlay = (overlay: ItemOverlayState | null) => void;

export const ItemOverlayContext = createContext<OpenItemOverlay | null>(null);

/** Returns the function that replaces Home's item overlay. `null` closes it. */
export function useOpenItemOverlay(): OpenItemOverlay {
  const openOverlay = useContext(ItemOverlayContext);
  if (!openOverlay) throw new Error('useOpenItemOverlay requires an ItemOverlayContext provider');
  return openOverlay;
}
