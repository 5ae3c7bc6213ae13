import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { ListRow, ListSection } from '../../../components/List';
import { TextDialog } from '../../../components/overlays/Dialog';
import { isValidStepGoal } from '../../../domain/steps';
import { selectStepGoal, stepGoalChanged } from '../../../store/steps/slice';
import { formatInvalidGoalMessage, formatSteps } from '../../../store/steps/text';

const MAX_GOAL_TEXT_LENGTH = 7;

/** A goal has no decimals, so a separator before three digits groups thousands in every region. */
function parseGoal(text: string): number {
  return /^\d+(?:[.,\s]\d{3})?$/.test(text) ? Number(text.replace(/\D/, '')) : NaN;
}

export function GoalSection(): ReactElement {
  const t = useTranslator('steps');
  const formatter = useFormatter();
  const dispatch = useDispatch();
  const goal = useSelector(selectStepGoal);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListSection footer={t('accuracyNote')}>
        <ListRow
          title={t('goal')}
          icon={Target}
          iconColor="success"
          value={formatSteps(goal, t, formatter)}
          onPress={() => setIsEditing(true)}
        />
      </ListSection>
      {isEditing && (
        <TextDialog
          title={t('goal')}
          fieldLabel={t('goalLabel')}
          inputMode="numeric"
          initialText={String(goal)}
          maxLength={MAX_GOAL_TEXT_LENGTH}
          validateText={text => (isValidStepGoal(parseGoal(text)) ? null : formatInvalidGoalMessage(t, formatter))}
          onSubmit={text => dispatch(stepGoalChanged(parseGoal(text)))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
