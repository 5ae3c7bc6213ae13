import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PermissionGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState } from '../../components/States';
import { useCleaner } from './hooks/useCleaner';
import { Review } from './sections/Review';
import { Introduction, Outcome, Progress } from './sections/Summaries';

export function CleanerScreen(): ReactElement {
  const t = useTranslator('cleaner');
  const { state, startScan, startDeletion, cancelWork, reviewItems } = useCleaner();

  if (state.phase === 'review' && state.items.length > 0) {
    return (
      <Review items={state.items} onRescan={startScan} onDelete={selection => startDeletion(state.items, selection)} />
    );
  }

  function renderPhase(): ReactElement {
    switch (state.phase) {
      case 'idle':
        return <Introduction onScan={startScan} />;
      case 'failed':
        return <ErrorState message={t('scanFailed')} onRetry={startScan} />;
      case 'scanning':
      case 'deleting':
        return <Progress label={t(state.phase)} {...state.progress} onCancel={cancelWork} />;
      case 'finished':
        return <Outcome result={state.result} onReview={reviewItems} />;
      case 'review':
        return (
          <EmptyState icon={Sparkles} iconColor="teal" title={t('cleanTitle')} message={t('cleanMessage')}>
            <Button label={t('scanAgain')} variant="secondary" onPress={startScan} />
          </EmptyState>
        );
    }
  }

  return (
    <Screen title={t('title')} isScrollable>
      <PermissionGate permission="files" icon={Trash}>
        {renderPhase()}
      </PermissionGate>
    </Screen>
  );
}
