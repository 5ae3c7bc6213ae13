import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useDraft } from '../../../components/hooks/useDraft';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { DraftGuard } from '../../../components/overlays/Dialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { TextField, type TextInputHandle } from '../../../components/TextField';
import { createId } from '../../../domain/ids';
import {
  findReplacedFact,
  MAX_FACT_KEY_LENGTH,
  MAX_FACT_VALUE_LENGTH,
  stripPossessive,
} from '../../../domain/memory/facts';
import { factsSaved, selectFacts, type MemoryFact } from '../../../store/memory/slice';

/** Edits `fact`, or adds a fact when there is none. */
export function FactEditor({ fact, onClose }: { fact?: MemoryFact; onClose: () => void }): ReactElement {
  const t = useTranslator('memory');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const otherFacts = useSelector(selectFacts).filter(({ id }) => id !== fact?.id);
  const valueInput = useRef<TextInputHandle>(null);
  const draft = useDraft({
    key: `memoryFact/${fact?.id ?? 'new'}`,
    initialValue: { key: fact?.key ?? '', value: fact?.value ?? '' },
    hasChanges: (fields, initialFields) =>
      fields.key.trim() !== initialFields.key || fields.value.trim() !== initialFields.value,
    onClose,
  });
  const { key, value } = draft.value;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const content = { key: stripPossessive(key), value: value.trim() };
  const replacedFact = findReplacedFact(otherFacts, content);

  function saveContent(): void {
    setHasSubmitted(true);
    if (content.value === '') return;
    dispatch(factsSaved([{ ...content, id: (fact ?? replacedFact)?.id ?? createId() }]));
    draft.closeEditor();
  }

  return (
    <Sheet
      title={t(fact ? 'editFact' : 'addFact')}
      onClose={draft.requestClose}
      footer={<Button label={tCommon('save')} onPress={saveContent} />}
    >
      <View className="gap-4 rounded-card bg-card p-4">
        <TextField
          autoFocus={!fact}
          label={t('keyLabel')}
          placeholder={t('keyPlaceholder')}
          value={key}
          maxLength={MAX_FACT_KEY_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={text => draft.setValue({ key: text, value })}
          onSubmitEditing={() => valueInput.current?.focus()}
        />
        <TextField
          multiline
          ref={valueInput}
          label={t('valueLabel')}
          placeholder={t('valuePlaceholder')}
          value={value}
          maxLength={MAX_FACT_VALUE_LENGTH}
          error={hasSubmitted && content.value === '' ? t('valueRequired') : null}
          onChangeText={text => draft.setValue({ key, value: text })}
          className="h-24"
        />
        {replacedFact && (
          <Text role="status" variant="footnote" tone="caution">
            {t('replacesFact', { value: replacedFact.value })}
          </Text>
        )}
        <DraftGuard draft={draft} />
      </View>
    </Sheet>
  );
}
