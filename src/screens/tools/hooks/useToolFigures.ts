import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { computeOverallScore } from '../../../domain/benchmark';
import { getPrimaryVolume } from '../../../domain/files/volumes';
import { benchmarkBinding, selectBenchmarkRuns } from '../../../store/benchmark/slice';
import { cleanerBinding, selectReviewableByteCount } from '../../../store/cleaner/slice';
import { listsBinding, selectOpenItemCount } from '../../../store/lists/slice';
import { notesBinding, selectNoteCount } from '../../../store/notes/slice';
import { loadPersisted } from '../../../store/persistence/sagas';

/** Returns the live captions by tool id. A tool that has no figure to show has none. */
export function useToolFigures(isVisible: boolean): Record<string, string | undefined> {
  const t = useTranslator('tools');
  const tLists = useTranslator('lists');
  const { formatFileSize, formatNumber } = useFormatter();
  const { runSaga, services } = useRuntime();
  const [freeBytes, setFreeBytes] = useState<number>();
  const reviewableBytes = useSelector(selectReviewableByteCount) ?? 0;
  const noteCount = useSelector(selectNoteCount);
  const openItemCount = useSelector(selectOpenItemCount);
  const [latestRun] = useSelector(selectBenchmarkRuns);

  useEffect(() => {
    if (!isVisible) return;
    runSaga(loadPersisted, cleanerBinding, notesBinding, listsBinding, benchmarkBinding);
    getPrimaryVolume(services.fileSystem).then(
      volume => setFreeBytes(volume.freeBytes),
      (error: unknown) => services.logger.logError('read the free space', error),
    );
  }, [isVisible, runSaga, services]);

  return {
    ...(freeBytes !== undefined && { files: t('freeSpace', { size: formatFileSize(freeBytes) }) }),
    ...(reviewableBytes > 0 && { cleaner: t('reviewableSpace', { size: formatFileSize(reviewableBytes) }) }),
    ...(noteCount > 0 && { notes: t('noteCount', { count: noteCount }) }),
    ...(openItemCount > 0 && { lists: tLists('openCount', { count: openItemCount }) }),
    ...(latestRun && { benchmark: t('lastScore', { score: formatNumber(computeOverallScore(latestRun.rates)) }) }),
  };
}
