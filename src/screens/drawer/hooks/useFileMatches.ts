import { useEffect, useState } from 'react';
import { useSagaTask } from '../../../components/hooks/useSagaTask';
import type { FileMatch } from '../../../domain/files/fileSearchIndex';
import { waitForTimeout } from '../../../store/effects';
import { searchFiles } from '../../../store/files/search';
import { checkPermission } from '../../../store/permissions/sagas';

const MIN_QUERY_LENGTH = 2;
const MAX_MATCH_COUNT = 4;
/** Keeps the file search out of the frame that shows a keystroke's apps. */
const DEBOUNCE_DELAY_MS = 120;

export function useFileMatches(query: string): FileMatch[] {
  const { startTask } = useSagaTask();
  const [matches, setMatches] = useState<FileMatch[]>([]);
  useEffect(() => {
    startTask(function* () {
      yield* waitForTimeout(DEBOUNCE_DELAY_MS);
      const isSearchable = query.length >= MIN_QUERY_LENGTH && (yield* checkPermission('files'));
      setMatches(isSearchable ? yield* searchFiles(query, MAX_MATCH_COUNT) : []);
    });
  }, [query, startTask]);
  return matches;
}
