import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { MAX_DOCUMENT_BYTES, MAX_EXPANDED_BYTES, MIN_WEB_VIEW_VERSION } from '../../../../contracts/viewerLimits';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { usePermission } from '../../../components/hooks/usePermission';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { EmptyState } from '../../../components/States';
import type { SharedDocument } from '../../../services/viewer';
import { openOtherApp, pickAndOpenDocument, type ViewerFailure } from '../../../store/documents/sagas';
import type { DocumentLocator } from '../../../store/documents/slice';
import { openFileInOtherApp, shareFiles } from '../../../store/fileManager/sagas';

const LIMITS = {
  sizeLimit: MAX_DOCUMENT_BYTES / 2 ** 20,
  expandedLimit: MAX_EXPANDED_BYTES / 2 ** 20,
  version: MIN_WEB_VIEW_VERSION,
};
const WEB_VIEW_STORE_URL = 'market://details?id=com.google.android.webview';
const TRANSIENT_FAILURES: ViewerFailure[] = ['crashed', 'outdatedWebView', 'permissionDenied', 'unreadable'];
/** The file is intact, so another app may open it. */
const VIEWER_LIMIT_FAILURES: ViewerFailure[] = ['crashed', 'encrypted', 'expandsTooLarge', 'tooLarge', 'unsupported'];

interface FailureStateProps {
  failure: ViewerFailure;
  /** What can be passed to another app: a file on this phone, or another app's file that was not copied. */
  file?: DocumentLocator | SharedDocument;
  onRetry?: () => void;
}

function ForwardButtons({ failure, file }: Required<Omit<FailureStateProps, 'onRetry'>>): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const tFiles = useTranslator('files');
  const { runSaga, services } = useRuntime();
  const isViewerLimit = VIEWER_LIMIT_FAILURES.includes(failure);
  return (
    <>
      {isViewerLimit && (
        <Button
          icon={ExternalLink}
          label={tFiles('openWith')}
          onPress={() =>
            'uri' in file
              ? runSaga(openOtherApp, () => services.documents.openDocumentInOtherApp(file))
              : runSaga(openFileInOtherApp, file.path)
          }
        />
      )}
      <Button
        icon={Share2}
        variant={isViewerLimit ? 'secondary' : 'primary'}
        label={'path' in file && file.entryPaths ? t('archive.share') : tCommon('share')}
        onPress={() =>
          'uri' in file
            ? runSaga(openOtherApp, () => services.documents.shareDocument(file))
            : runSaga(shareFiles, [file.path])
        }
      />
    </>
  );
}

export function FailureState({ failure, file, onRetry }: FailureStateProps): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const tPermissions = useTranslator('permissions');
  const { runSaga, services } = useRuntime();
  const { isGranted, requestAccess } = usePermission('files');
  return (
    <EmptyState icon={FileX} iconColor="warning" title={t('failure.title')} message={t(`failure.${failure}`, LIMITS)}>
      {failure === 'permissionDenied' && !isGranted && <Button label={tPermissions('allow')} onPress={requestAccess} />}
      {failure === 'outdatedWebView' && (
        <Button
          label={t('failure.update')}
          onPress={() => runSaga(openOtherApp, () => services.system.openUrl(WEB_VIEW_STORE_URL))}
        />
      )}
      {file && failure !== 'notFound' && failure !== 'permissionDenied' && (
        <ForwardButtons failure={failure} file={file} />
      )}
      {onRetry && TRANSIENT_FAILURES.includes(failure) && (
        <Button variant="secondary" label={tCommon('retry')} onPress={onRetry} />
      )}
      <Button variant="plain" label={t('openAnother')} onPress={() => runSaga(pickAndOpenDocument)} />
    </EmptyState>
  );
}
