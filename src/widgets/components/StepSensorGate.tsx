import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useTranslator } from '../../components/hooks/useLocalization';
import { selectStepSensorStatus } from '../../store/steps/slice';
import { useRouteOpener } from '../context';
import { Notice } from './states';

/** Renders `children` unless the phone cannot count steps. */
export function StepSensorGate({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslator('steps');
  const tWidgets = useTranslator('widgets');
  const openSteps = useRouteOpener({ name: 'Steps' });
  const status = useSelector(selectStepSensorStatus);
  if (status !== 'noSensor' && status !== 'failed') return children;
  return <Notice title={t(`status.${status}`)} actionLabel={tWidgets('state.details')} onPress={openSteps} />;
}
