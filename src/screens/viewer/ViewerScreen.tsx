import { useMemo, useState, type ReactElement } from 'react';
import { useRouteParams } from '../../components/hooks/useAppNavigation';
import { useTranslator } from '../../components/hooks/useLocalization';
import { usePersisted } from '../../components/hooks/usePersisted';
import { Screen } from '../../components/Screen';
import { LoadingState } from '../../components/States';
import { getDocumentName, importSharedContent, inspectDocument, type ViewerFailure } from '../../store/documents/sagas';
import { readerBinding, type DocumentLocator } from '../../store/documents/slice';
import { DocumentTitle } from './components/DocumentTitle';
import { FailureState } from './components/FailureState';
import { useSagaResult } from './hooks/useSagaResult';
import { DocumentReader } from './sections/DocumentReader';
import type { ActionRequest } from './sections/ReaderTools';

interface DocumentProps {
  locator: DocumentLocator;
  request?: ActionRequest;
}

function DocumentAttempt({ locator, request, onRetry }: DocumentProps & { onRetry: () => void }): ReactElement {
  const inspection = useSagaResult(inspectDocument, locator.path);
  // Unreadable preferences must not block the document, so only their loading is awaited.
  const hasPreferences = usePersisted(readerBinding) !== 'loading';
  const [pageFailure, setPageFailure] = useState<ViewerFailure>();
  if (inspection && !inspection.failure && !pageFailure && hasPreferences)
    return <DocumentReader locator={locator} size={inspection.size} request={request} onFailure={setPageFailure} />;
  const failure = inspection?.failure ?? pageFailure;
  return (
    <Screen title={<DocumentTitle name={getDocumentName(locator)} />} isScrollable>
      {failure ? <FailureState failure={failure} file={locator} onRetry={onRetry} /> : <LoadingState />}
    </Screen>
  );
}

function Document(props: DocumentProps): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  const key = JSON.stringify([props.locator.path, props.locator.entryPaths, attemptCount]);
  return <DocumentAttempt key={key} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}

export function ViewerScreen(): ReactElement {
  const params = useRouteParams<'Viewer'>();
  const props = useMemo(() => {
    const { action, ...locator } = params;
    return { locator, request: action && { action } };
  }, [params]);
  return <Document {...props} />;
}

/** Opens what another app or the system picker has sent. */
export function SharedDocumentScreen(): ReactElement {
  const t = useTranslator('viewer');
  const content = useRouteParams<'SharedDocument'>();
  const outcome = useSagaResult(importSharedContent, content);
  if (outcome && !outcome.failure) return <Document locator={outcome} />;
  // After any other failure, Nimbo may have no access that it can pass on.
  const hasAccess = outcome?.failure === 'tooLarge' || outcome?.failure === 'installer';
  const file = hasAccess && 'uri' in content ? content : undefined;
  return (
    <Screen title={<DocumentTitle name={t('sharedFile')} />} isScrollable>
      {outcome ? <FailureState failure={outcome.failure} file={file} /> : <LoadingState />}
    </Screen>
  );
}
