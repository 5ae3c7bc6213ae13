import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { Dialog } from '../../../components/overlays/Dialog';
import { ActionSheet } from '../../../components/overlays/Sheet';
import { Screen } from '../../../components/Screen';
import { LoadingState } from '../../../components/States';
import { getDocumentName, openOtherApp, pickAndOpenDocument, type ViewerFailure } from '../../../store/documents/sagas';
import { documentClosed, documentOpened, type DocumentLocator } from '../../../store/documents/slice';
import { openFileInOtherApp, shareFiles } from '../../../store/fileManager/sagas';
import { DocumentTitle } from '../components/DocumentTitle';
import { FindBar } from '../components/FindBar';
import { PasswordForm } from '../components/PasswordForm';
import { PositionIndicator } from '../components/PositionIndicator';
import { SheetBars } from '../components/SheetBars';
import { useViewerPage } from '../hooks/useViewerPage';
import { ArchiveList } from './ArchiveList';
import { ReaderTools, type ActionRequest } from './ReaderTools';

/** A sheet with no more rows than this fits on the screen and needs no position indicator. */
const SCREEN_ROW_COUNT = 15;

interface DocumentReaderProps {
  locator: DocumentLocator;
  size: number;
  request?: ActionRequest;
  onFailure: (failure: ViewerFailure) => void;
}

export function DocumentReader({ locator, size, request, onFailure }: DocumentReaderProps): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const tFiles = useTranslator('files');
  const dispatch = useDispatch();
  const { runSaga, services } = useRuntime();
  const { DocumentView, system } = services;
  const page = useViewerPage(locator, size, onFailure);
  const { archiveEntries, indicator, layout, linkUrl, passwordRequest } = page.state;
  const [isFinding, setIsFinding] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = getDocumentName(locator);
  const hasText = layout === 'pages' || layout === 'flow' || layout === 'sheets';
  const isShown = layout !== undefined || archiveEntries !== undefined;

  useEffect(() => {
    dispatch(documentOpened(locator));
    return () => void dispatch(documentClosed(locator));
  }, [dispatch, locator]);

  return (
    <Screen
      title={<DocumentTitle name={name} testID={isShown ? 'document-shown' : undefined} />}
      headerActions={
        <>
          {hasText && <IconButton icon={Search} label={t('find.label')} onPress={() => setIsFinding(!isFinding)} />}
          <IconButton icon={EllipsisVertical} label={tCommon('moreOptions')} onPress={() => setIsMenuOpen(true)} />
        </>
      }
      footer={
        <>
          <SheetBars page={page} />
          {isFinding && <FindBar page={page} onClose={() => setIsFinding(false)} />}
          {hasText && <ReaderTools page={page} request={request} isToolbarHidden={isFinding} />}
        </>
      }
    >
      {archiveEntries ? (
        <ArchiveList locator={locator} entries={archiveEntries} />
      ) : (
        <DocumentView {...page.viewProps} />
      )}
      {!isShown && (
        <View className="absolute inset-0 bg-background">
          {passwordRequest ? <PasswordForm page={page} /> : <LoadingState />}
        </View>
      )}
      {indicator && indicator.count > (indicator.unit === 'row' ? SCREEN_ROW_COUNT : 1) && (
        <PositionIndicator
          indicator={indicator}
          onJump={number => page.connection.postMessage({ type: 'goToNumber', number })}
        />
      )}
      {linkUrl !== undefined && (
        <Dialog
          title={t('link.title')}
          message={linkUrl}
          confirmLabel={tCommon('open')}
          onConfirm={() => runSaga(openOtherApp, () => system.openUrl(linkUrl))}
          onClose={() => page.dispatchAction({ type: 'linkDismissed' })}
        />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: locator.entryPaths ? t('archive.share') : tCommon('share'),
              icon: Share2,
              onPress: () => runSaga(shareFiles, [locator.path]),
            },
            { label: tFiles('openWith'), icon: ExternalLink, onPress: () => runSaga(openFileInOtherApp, locator.path) },
            { label: t('openAnother'), icon: FolderOpen, onPress: () => runSaga(pickAndOpenDocument) },
          ]}
        />
      )}
    </Screen>
  );
}
