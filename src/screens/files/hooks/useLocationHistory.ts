import { useState } from 'react';
import type { FileLocation } from '../../../store/fileManager/listings';

export interface LocationHistory {
  location: FileLocation;
  canGoBack: boolean;
  /** The directory that the user has just come back from. */
  previousPath?: string;
  /** Returns to `location` if it is in the history. */
  openLocation: (location: FileLocation) => void;
  goBack: () => void;
}

/** All searches have one key, so typing adds nothing to the history. */
export function getLocationKey(location: FileLocation): string {
  if (location.type === 'directory') return location.path;
  return location.type === 'collection' ? location.collection : location.type;
}

export function useLocationHistory(initialPath?: string): LocationHistory {
  const [{ locations, previousPath }, setHistory] = useState<{ locations: FileLocation[]; previousPath?: string }>({
    locations: [initialPath === undefined ? { type: 'overview' } : { type: 'directory', path: initialPath }],
  });
  const location = locations.at(-1)!;
  return {
    location,
    previousPath,
    canGoBack: locations.length > 1,
    openLocation(nextLocation) {
      const index = locations.map(getLocationKey).indexOf(getLocationKey(nextLocation));
      setHistory({ locations: [...(index < 0 ? locations : locations.slice(0, index)), nextLocation] });
    },
    goBack: () => setHistory({ locations: locations.slice(0, -1), previousPath: getLocationKey(location) }),
  };
}
