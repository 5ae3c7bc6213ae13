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
const VIEWER_LIMIT_FAILURES: ViewerFailure[] = ['encrypted', 'expandsTooLarge', 'tooLarge', 'unsupported'];

interface FailureStateProps {
  failure: ViewerFailure;
  /** Absent when a shared file could not be copied. */
  locator?: DocumentLocator;
  onRetry?: () => void;
}

export function FailureState({ failure, locator, onRetry }: FailureStateProps): ReactElement {
  const t = useTranslator('viewer');
  const tCommon = useTranslator('common');
  const tFiles = useTranslator('files');
  const tPermissions = useTranslator('permissions');
  const { runSaga, services } = useRuntime();
  const { isGranted, requestAccess } = usePermission('files');
  const isViewerLimit = VIEWER_LIMIT_FAILURES.includes(failure);
  return (
    <EmptyState icon={FileX} iconColor="warning" title={t('failure.title')} message={t(`failure.${failure}`, LIMITS)}>
      {failure === 'permissionDenied' && !isGranted && <Button label={tPermissions('allow')} onPress={requestAccess} />}
      {failure === 'outdatedWebView' && (
        <Button
          label={t('failure.update')}
          onPress={() => runSaga(openOtherApp, () => services.system.openUrl(WEB_VIEW_STORE_URL))}
        />
      )}
      {locator && isViewerLimit && (
        <Button
          icon={ExternalLink}
          label={tFiles('openWith')}
          onPress={() => runSaga(openFileInOtherApp, locator.path)}
        />
      )}
      {locator && failure !== 'notFound' && failure !== 'permissionDenied' && (
        <Button
          icon={Share2}
          variant={isViewerLimit ? 'secondary' : 'primary'}
          label={locator.entryPaths ? t('archive.share') : tCommon('share')}
          onPress={() => runSaga(shareFiles, [locator.path])}
        />
      )}
      {onRetry && TRANSIENT_FAILURES.includes(failure) && (
        <Button variant="secondary" label={tCommon('retry')} onPress={onRetry} />
      )}
      <Button variant="plain" label={t('openAnother')} onPress={() => runSaga(pickAndOpenDocument)} />
    </EmptyState>
  );
}
