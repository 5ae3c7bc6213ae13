import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { FileIcon } from '../../components/FileIcon';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import { getFileName } from '../../domain/files/paths';
import { capitalizeText } from '../../domain/text';
import type { IndexedFile } from '../../services/files/fileIndex';
import { openFile } from '../../store/fileManager/sagas';
import { listRecentFiles } from '../../store/files/sagas';
import { ListLayout, MAX_ROW_COUNT, type Row } from '../components/ListLayout';
import { Notice, PendingCard } from '../components/states';
import { useRouteOpener } from '../context';
import { MINUTE_MS, useWidgetQuery, useWidgetToday } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

const QUERY: WidgetQuery<IndexedFile[]> = {
  key: 'recentFiles',
  intervalMs: MINUTE_MS,
  loadData: ({ runSaga }) => runSaga(listRecentFiles, MAX_ROW_COUNT).toPromise(),
};

function FileList({ files }: { files: Pick<IndexedFile, 'path' | 'size' | 'modifiedAt'>[] }): ReactElement {
  const { runSaga } = useRuntime();
  const { formatDay, formatFileSize } = useFormatter();
  const today = useWidgetToday();
  const openFiles = useRouteOpener({ name: 'Files' });
  const rows = files.map(({ path, size: byteCount, modifiedAt }): Row => ({
    key: path,
    title: getFileName(path),
    subtitle: capitalizeText(formatDay(modifiedAt, today)),
    detail: formatFileSize(byteCount),
    renderLeading: size => <FileIcon fileName={getFileName(path)} size={size} />,
    onPress: () => runSaga(openFile, { path, size: byteCount, modifiedAt }),
  }));
  return <ListLayout rows={rows} onHeaderPress={openFiles} />;
}

function RecentFiles(): ReactElement {
  const t = useTranslator('widgets');
  const openFiles = useRouteOpener({ name: 'Files' });
  const query = useWidgetQuery(QUERY);
  if (!query.data) return <PendingCard {...query} />;
  if (query.data.length > 0) return <FileList files={query.data} />;
  return <Notice title={t('recentFiles.empty')} actionLabel={t('recentFiles.browse')} onPress={openFiles} />;
}

function RecentFilesExample(): ReactElement {
  const paths = useTranslator('widgets')('example.fileNames').split('\n');
  const modifiedAt = useWidgetToday();
  return <FileList files={paths.map((path, index) => ({ path, size: 48_000 * 4 ** index, modifiedAt }))} />;
}

export const recentFiles: WidgetDefinition = {
  icon: FileClock,
  color: 'primary',
  permission: 'files',
  Content: RecentFiles,
  Example: RecentFilesExample,
};
