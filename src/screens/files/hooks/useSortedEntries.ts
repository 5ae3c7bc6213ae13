import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { INITIAL_SORT_LIMIT, sortEntries } from '../../../domain/files/sorting';
import type { FileLocation, ListedEntry } from '../../../store/fileManager/listings';
import { selectFilePreferences } from '../../../store/fileManager/slice';

const LIMIT_GROWTH_FACTOR = 8;

/**
 * Sorts the first entries of a directory or a collection, and more after each call of `extendLimit`. They include the
 * directory at `anchorPath`. The entries of other locations keep their order.
 */
export function useSortedEntries(
  { type }: FileLocation,
  entries: ListedEntry[],
  anchorPath?: string,
): { sortedEntries: ListedEntry[]; extendLimit: () => void } {
  const preferences = useSelector(selectFilePreferences);
  const order = type === 'directory' || type === 'collection' ? preferences[`${type}Order`] : undefined;
  const [limit, setLimit] = useState(
    () => INITIAL_SORT_LIMIT + (anchorPath === undefined ? 0 : entries.filter(entry => entry.isDirectory).length),
  );
  const sortedEntries = useMemo(() => (order ? sortEntries(entries, order, limit) : entries), [entries, limit, order]);
  return {
    sortedEntries,
    extendLimit() {
      if (sortedEntries.length < entries.length) setLimit(limit * LIMIT_GROWTH_FACTOR);
    },
  };
}
