import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useIsHomeRoleHeld } from '../../../components/hooks/useHomeRole';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { requestHomeRole } from '../../../store/homeSetup/sagas';
import { onboardingStepOpened, type OnboardingStep } from '../../../store/homeSetup/slice';
import { onboardingCompleted } from '../../../store/onboarding/slice';

export function StepButtons({ step }: { step: OnboardingStep }): ReactElement {
  const t = useTranslator('onboarding');
  const tSettings = useTranslator('settings');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { runSaga } = useRuntime();
  const isHomeRoleHeld = useIsHomeRoleHeld();
  const openPermissions = (): void => void dispatch(onboardingStepOpened('permissions'));

  function finishOnboarding(): void {
    dispatch(onboardingCompleted());
    navigation.replace('Home');
  }

  if (step === 'permissions') return <Button label={t('finish')} onPress={finishOnboarding} />;
  if (step === 'language') {
    return (
      <>
        <Button label={t('continue')} onPress={() => dispatch(onboardingStepOpened('homeRole'))} />
        <Button label={t('restore')} variant="plain" onPress={() => navigation.navigate('Premium')} />
      </>
    );
  }
  if (isHomeRoleHeld) return <Button label={t('continue')} onPress={openPermissions} />;
  return (
    <>
      <Button label={tSettings('homeRole.request')} onPress={() => runSaga(requestHomeRole)} />
      <Button label={t('skip')} variant="plain" onPress={openPermissions} />
    </>
  );
}
