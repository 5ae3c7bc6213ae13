import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePersisted } from '../../../components/hooks/usePersisted';
import { useServices } from '../../../components/hooks/useRuntime';
import { deleteSelectedItems, type CleanupResult } from '../../../domain/cleaner/cleanup';
import { countReviewableBytes, type CleanerItem, type Selection } from '../../../domain/cleaner/items';
import { scanStorage, type CleanerControl, type CleanerProgress } from '../../../domain/cleaner/scan';
import { cleanerBinding, reviewableBytesCounted } from '../../../store/cleaner/slice';

type CleanerState =
  | { phase: 'idle' | 'failed' }
  | { phase: 'scanning' | 'deleting'; progress: CleanerProgress }
  | { phase: 'review'; items: CleanerItem[] }
  | { phase: 'finished'; result: CleanupResult };

export interface Cleaner {
  state: CleanerState;
  startScan: () => void;
  startDeletion: (items: CleanerItem[], selection: Selection) => void;
  cancelWork: () => void;
  reviewItems: (items: CleanerItem[]) => void;
}

/** Leaving the screen cancels the running scan or deletion. */
export function useCleaner(): Cleaner {
  const { clock, fileSystem, logger } = useServices();
  const dispatch = useDispatch();
  const [state, setState] = useState<CleanerState>({ phase: 'idle' });
  const controller = useRef<AbortController>(null);
  usePersisted(cleanerBinding);
  useEffect(() => () => controller.current?.abort(), []);

  function enterPhase(phase: 'scanning' | 'deleting'): CleanerControl {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (progress: CleanerProgress): void => {
      if (!signal.aborted) setState({ phase, progress });
    };
    onProgress({ percent: 0, fileCount: 0 });
    return { signal, onProgress };
  }

  async function runScan(): Promise<void> {
    const control = enterPhase('scanning');
    try {
      const items = await scanStorage(fileSystem, clock.getNow(), control);
      dispatch(reviewableBytesCounted(countReviewableBytes(items)));
      setState({ phase: 'review', items });
    } catch (error) {
      if (control.signal.aborted) return;
      logger.logError('scan storage', error);
      setState({ phase: 'failed' });
    }
  }

  async function runDeletion(items: CleanerItem[], selection: Selection): Promise<void> {
    const result = await deleteSelectedItems(fileSystem, items, selection, enterPhase('deleting'));
    dispatch(reviewableBytesCounted(countReviewableBytes(result.remainingItems)));
    setState({ phase: 'finished', result });
  }

  return {
    state,
    startScan: () => void runScan(),
    startDeletion: (items, selection) => void runDeletion(items, selection),
    cancelWork() {
      controller.current?.abort();
      if (state.phase === 'scanning') setState({ phase: 'idle' });
    },
    reviewItems: items => setState({ phase: 'review', items }),
  };
}
