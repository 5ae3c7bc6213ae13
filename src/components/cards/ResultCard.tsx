import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { createCloudCommand } from '../../assistant/cloudQuestion';
import { commandRequested, selectMessagePrompt, undoRequested } from '../../assistant/slice';
import type { AssistantResult, Command } from '../../domain/assistantResult';
import type { Message } from '../../store/conversations/schemas';
import { selectPrivateResult } from '../../store/conversations/sessionSlice';
import { Button } from '../Button';
import { useTranslator } from '../hooks/useLocalization';
import { useSelectorWith } from '../hooks/useSelectorWith';
import { Text } from '../Text';
import { AiAnswer } from './AiAnswer';
import { CardBody } from './CardBody';
import { CardHeading } from './CardHeading';
import { ConfirmationControls } from './ConfirmationControls';
import { OptionRow } from './OptionRow';

interface ResultCardProps {
  result: AssistantResult;
  /** Absent for a notice, which is not part of the conversation. */
  message?: Message;
}

export function ResultCard({ result, message }: ResultCardProps): ReactElement {
  const t = useTranslator('assistant');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const prompt = useSelectorWith(selectMessagePrompt, message?.id);
  const runCommand = (command: Command): void => void dispatch(commandRequested(command));
  const cloud = result.kind === 'answer' ? result.cloud : undefined;
  const question = cloud?.question;
  const status = message?.resolution ?? (result.kind === 'confirmation' && !prompt ? 'expired' : undefined);
  const actions = status ? [] : (result.actions ?? []);
  const isUndoable = !status && result.kind === 'done' && result.undoCommand !== undefined;

  return (
    <View testID={`card-${result.kind}`} className="gap-2.5 rounded-card rounded-bl bg-card p-3.5">
      <CardHeading result={result} intent={message?.intent} />
      {cloud ? (
        <AiAnswer text={result.text} onRetry={question ? () => runCommand(createCloudCommand(question)) : undefined} />
      ) : (
        <CardBody result={result} />
      )}
      {result.kind === 'choice' && (
        <View className="gap-2">
          {result.options.map((option, index) => (
            <OptionRow key={index} option={option} onPress={() => runCommand(option.command)} />
          ))}
        </View>
      )}
      {result.kind === 'confirmation' && <ConfirmationControls confirmation={result} prompt={prompt} />}
      {(actions.length > 0 || isUndoable) && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map(({ label, command }, index) => (
            <Button
              key={index}
              label={label}
              variant={index === 0 && (result.kind === 'error' || result.kind === 'answer') ? 'primary' : 'secondary'}
              onPress={() => runCommand(command)}
              className="max-w-full grow"
            />
          ))}
          {isUndoable && message && (
            <Button
              label={tCommon('undo')}
              icon={Undo2}
              variant="secondary"
              onPress={() => dispatch(undoRequested({ messageId: message.id }))}
              className="grow"
            />
          )}
        </View>
      )}
      {status && (
        <Text variant="caption" tone={status === 'confirmed' ? 'positive' : 'muted'} weight="medium">
          {t(`card.${status}`)}
        </Text>
      )}
    </View>
  );
}

/** The card of an assistant message. */
export function MessageCard({ message }: { message: Message }): ReactElement {
  const privateResult = useSelectorWith(selectPrivateResult, message.id);
  return (
    <ResultCard
      message={message}
      result={privateResult?.result ?? message.result ?? { kind: 'answer', text: message.text }}
    />
  );
}
