import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { useSelectorWith } from '../../components/hooks/useSelectorWith';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/Indicators';
import { selectStepGoal, selectStepsOnDay, stepsBinding } from '../../store/steps/slice';
import { FigureLayout } from '../components/FigureLayout';
import { StepSensorGate } from '../components/StepSensorGate';
import { useRouteOpener, useWidget } from '../context';
import { Ring } from '../graphics/Ring';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

const EXAMPLE_STEP_COUNT = 5_840;

function StepFigure({ stepCount }: { stepCount: number }): ReactElement {
  const t = useTranslator('steps');
  const { height } = useWidget();
  const { formatNumber } = useFormatter();
  const goal = useSelector(selectStepGoal);
  const caption = t('ofGoal', { goal: formatNumber(goal) });
  const hasRing = height >= 100;
  const bar = (
    <View aria-hidden className="h-4 justify-center">
      <ProgressBar label={caption} progress={stepCount / goal} color="success" />
    </View>
  );
  const renderRing = (size: number): ReactElement => (
    <Ring size={size} progress={stepCount / goal} gradient="green">
      <Icon icon={Footprints} color="positive" size={size * 0.34} />
    </Ring>
  );
  return (
    <FigureLayout
      title={t('title')}
      value={formatNumber(stepCount)}
      caption={caption}
      footer={hasRing ? undefined : bar}
      renderGraphic={hasRing ? renderRing : undefined}
      onPress={useRouteOpener({ name: 'Steps' })}
    />
  );
}

function StepsToday(): ReactElement {
  const stepCount = useSelectorWith(selectStepsOnDay, useWidgetToday());
  return (
    <StepSensorGate>
      <StepFigure stepCount={stepCount} />
    </StepSensorGate>
  );
}

export const stepsToday: WidgetDefinition = {
  icon: Footprints,
  color: 'success',
  permission: 'activityRecognition',
  binding: stepsBinding,
  Content: StepsToday,
  Example: () => <StepFigure stepCount={EXAMPLE_STEP_COUNT} />,
};
