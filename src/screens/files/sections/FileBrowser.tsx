import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useBackHandler } from '../../../components/hooks/useWindow';
import { Screen } from '../../../components/Screen';
import { ErrorState, LoadingState } from '../../../components/States';
import { SearchField } from '../../../components/TextField';
import { getFileName, getRelativePath } from '../../../domain/files/paths';
import type { DirectoryEntry } from '../../../services/files/fileSystem';
import { listEntries, type FileLocation } from '../../../store/fileManager/listings';
import { openFile } from '../../../store/fileManager/sagas';
import { selectIsOperationRunning } from '../../../store/fileManager/slice';
import { Breadcrumbs } from '../components/Breadcrumbs';
import { BrowserOverlays, type BrowserOverlay } from '../components/BrowserOverlays';
import { ConflictSheet } from '../components/ConflictSheet';
import { ActionsButton, type EntryHandlers } from '../components/EntryViews';
import { DestinationBar, OperationBar, SelectionBar, type PendingTransfer } from '../components/Footers';
import { useEntryActions } from '../hooks/useEntryActions';
import { getLocationKey, useLocationHistory } from '../hooks/useLocationHistory';
import { EntryList } from './EntryList';
import { Overview } from './Overview';

const NO_PATHS: ReadonlySet<string> = new Set();

export function FileBrowser({ initialPath }: { initialPath?: string }): ReactElement {
  const t = useTranslator('files');
  const { runSaga } = useRuntime();
  const history = useLocationHistory(initialPath);
  const { location } = history;
  const { result, reloadQuery } = useFileQuery(listEntries, location);
  const listing = result && getLocationKey(result.input) === getLocationKey(location) ? result : undefined;
  const entries = listing?.data;
  const isOperationRunning = useSelector(selectIsOperationRunning);
  const [overlay, setOverlay] = useState<BrowserOverlay | null>(null);
  const [pendingTransfer, setPendingTransfer] = useState<PendingTransfer | null>(null);
  const [selection, setSelection] = useState<{ location: FileLocation; paths: ReadonlySet<string> }>();
  const selectedPaths = selection?.location === location ? selection.paths : NO_PATHS;
  const selectedEntries = useMemo(
    () => (entries && selectedPaths.size > 0 ? entries.filter(entry => selectedPaths.has(entry.path)) : []),
    [entries, selectedPaths],
  );
  const isSelecting = selectedEntries.length > 0;

  function toggleEntry({ path }: DirectoryEntry): void {
    const paths = new Set(selectedPaths);
    if (!paths.delete(path)) paths.add(path);
    setSelection({ location, paths });
  }

  function startTransfer(transfer: PendingTransfer): void {
    setSelection(undefined);
    setPendingTransfer(transfer);
    if (location.type !== 'directory') history.openLocation({ type: 'overview' });
  }

  const { listEntryActions, listSelectionActions } = useEntryActions({
    history,
    showOverlay: setOverlay,
    startTransfer,
    selectEntry: isSelecting ? undefined : toggleEntry,
  });
  const handlers: EntryHandlers = {
    selectedPaths: isSelecting ? selectedPaths : undefined,
    onToggle: toggleEntry,
    onOpen: entry =>
      entry.isDirectory ? history.openLocation({ type: 'directory', path: entry.path }) : runSaga(openFile, entry),
    onShowActions: entry => setOverlay({ type: 'actions', title: entry.name, actions: listEntryActions(entry) }),
  };

  useBackHandler(isSelecting || history.canGoBack || pendingTransfer !== null, () => {
    if (isSelecting) setSelection(undefined);
    else if (history.canGoBack) history.goBack();
    else setPendingTransfer(null);
  });

  function renderTitle(): ReactNode {
    if (isSelecting) return t('selectedCount', { count: selectedEntries.length });
    switch (location.type) {
      case 'overview':
        return t('title');
      case 'recent':
        return t('collection.recent');
      case 'collection':
        return t(`collection.${location.collection}`);
      case 'directory':
        return getFileName(getRelativePath(location.path)) || t('title');
      case 'search':
        return (
          <SearchField
            autoFocus={location.query === ''}
            label={t('searchFiles')}
            value={location.query}
            onChangeText={query => history.openLocation({ type: 'search', query })}
          />
        );
    }
  }

  function renderHeaderActions(): ReactNode {
    if (isSelecting) {
      const selectAll = (): void => setSelection({ location, paths: new Set(entries?.map(entry => entry.path)) });
      const onlyEntry = selectedEntries.length === 1 ? selectedEntries[0] : undefined;
      return (
        <>
          <IconButton icon={CheckCheck} label={t('selectAll')} onPress={selectAll} />
          {onlyEntry && <ActionsButton entry={onlyEntry} onShowActions={handlers.onShowActions} />}
        </>
      );
    }
    return (
      <>
        {location.type !== 'search' && (
          <IconButton
            icon={Search}
            label={t('searchFiles')}
            onPress={() => history.openLocation({ type: 'search', query: '' })}
          />
        )}
        {location.type === 'directory' && entries && (
          <IconButton
            icon={FolderPlus}
            label={t('newDirectory')}
            onPress={() => setOverlay({ type: 'newDirectory', parentPath: location.path })}
          />
        )}
        {(location.type === 'directory' || location.type === 'collection') && (
          <IconButton
            icon={ArrowDownUp}
            label={t('sortTitle')}
            onPress={() => setOverlay({ type: 'sort', orderName: `${location.type}Order` })}
          />
        )}
      </>
    );
  }

  function renderFooter(): ReactNode {
    if (isOperationRunning) return <OperationBar />;
    if (isSelecting) return <SelectionBar actions={listSelectionActions(selectedEntries)} />;
    const directoryPath = location.type === 'directory' && entries ? location.path : undefined;
    return (
      pendingTransfer && (
        <DestinationBar {...pendingTransfer} directoryPath={directoryPath} onClose={() => setPendingTransfer(null)} />
      )
    );
  }

  function renderContent(): ReactNode {
    if (location.type === 'overview')
      return <Overview recentEntries={entries} handlers={handlers} onOpenLocation={history.openLocation} />;
    if (!listing) return <LoadingState />;
    if (!entries) return <ErrorState message={t('unreadable')} onRetry={reloadQuery} />;
    return (
      <EntryList
        key={getLocationKey(location)}
        location={listing.input}
        entries={entries}
        anchorPath={history.previousPath}
        handlers={handlers}
      />
    );
  }

  return (
    <Screen title={renderTitle()} headerActions={renderHeaderActions()} footer={renderFooter()}>
      {location.type === 'directory' && <Breadcrumbs path={location.path} onOpenLocation={history.openLocation} />}
      {renderContent()}
      {overlay && <BrowserOverlays overlay={overlay} onClose={() => setOverlay(null)} />}
      {isOperationRunning && <ConflictSheet />}
    </Screen>
  );
}
