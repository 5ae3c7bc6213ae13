import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_TURN_TEXT_LENGTH } from '../../../contracts/limits';
import { promptAnswered, promptEdited, type Prompt } from '../../assistant/slice';
import type { ResultOfKind } from '../../domain/assistantResult';
import { Button } from '../Button';
import { useTranslator } from '../hooks/useLocalization';
import { Text } from '../Text';
import { TextInput } from '../TextField';
import { OptionRow, OptionSummary } from './OptionRow';

interface ConfirmationControlsProps {
  confirmation: ResultOfKind<'confirmation'>;
  /** `null` once the confirmation can no longer be answered. */
  prompt: Prompt | null;
}

export function ConfirmationControls({ confirmation, prompt }: ConfirmationControlsProps): ReactElement {
  const t = useTranslator('common');
  const dispatch = useDispatch();
  const { options, editableSlot, confirmLabel, isDestructive } = confirmation;
  const onlyOption = options.length === 1 ? options[0] : undefined;
  const summary = onlyOption?.label ? <OptionSummary option={onlyOption} /> : null;
  const text = prompt?.editedText ?? editableSlot?.text;

  if (!prompt) {
    return (
      <>
        {summary}
        {text !== undefined && (
          <Text selectable className="rounded-xl bg-background p-3">
            {text}
          </Text>
        )}
      </>
    );
  }

  const answerPrompt = (isConfirmed: boolean): void =>
    void dispatch(promptAnswered({ messageId: prompt.messageId, isConfirmed }));
  return (
    <>
      {onlyOption ? (
        summary
      ) : (
        <View role="radiogroup" aria-label={confirmation.text} className="gap-2">
          {options.map((option, index) => (
            <OptionRow
              key={index}
              option={option}
              isSelected={index === prompt.selectedIndex}
              onPress={() => dispatch(promptEdited({ selectedIndex: index }))}
            />
          ))}
        </View>
      )}
      {editableSlot && (
        <TextInput
          multiline
          label={editableSlot.label}
          placeholder={editableSlot.label}
          value={text}
          maxLength={MAX_TURN_TEXT_LENGTH}
          onChangeText={editedText => dispatch(promptEdited({ editedText }))}
          className="max-h-60 min-h-12 rounded-xl bg-background px-3 py-3.5 font-body text-[15px] leading-[21px]"
        />
      )}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label={t('cancel')}
          variant="secondary"
          onPress={() => answerPrompt(false)}
          className="min-w-[45%] grow"
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isDisabled={text?.trim() === ''}
          onPress={() => answerPrompt(true)}
          className="min-w-[45%] grow"
        />
      </View>
    </>
  );
}
