import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { PermissionGate, PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { useRuntime } from '../../components/hooks/useRuntime';
import { Screen } from '../../components/Screen';
import { EmptyState, ErrorState } from '../../components/States';
import { checkPermission } from '../../store/permissions/sagas';
import { selectStepSensorStatus, stepsBinding } from '../../store/steps/slice';
import { GoalSection } from './sections/GoalSection';
import { TodaySection } from './sections/TodaySection';
import { WeekSection } from './sections/WeekSection';

function StepsContent(): ReactElement {
  const t = useTranslator('steps');
  const { runSaga } = useRuntime();
  const now = useNow();
  const status = useSelector(selectStepSensorStatus);
  if (status === 'noSensor') {
    return (
      <EmptyState icon={Footprints} iconColor="graphite" title={t('status.noSensor')} message={t('noSensorMessage')} />
    );
  }
  if (status === 'failed') {
    return <ErrorState message={t('failedMessage')} onRetry={() => runSaga(checkPermission, 'activityRecognition')} />;
  }
  return (
    <PermissionGate permission="activityRecognition" icon={Footprints}>
      <PersistedGate binding={stepsBinding}>
        <TodaySection now={now} />
        <WeekSection now={now} />
        <GoalSection />
      </PersistedGate>
    </PermissionGate>
  );
}

export function StepsScreen(): ReactElement {
  const t = useTranslator('steps');
  return (
    <Screen title={t('title')} isScrollable>
      <StepsContent />
    </Screen>
  );
}
