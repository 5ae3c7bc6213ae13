import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Dialog } from '../../../components/overlays/Dialog';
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
  const [key, setKey] = useState(fact?.key ?? '');
  const [value, setValue] = useState(fact?.value ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const content = { key: stripPossessive(key), value: value.trim() };
  const replacedFact = findReplacedFact(otherFacts, content);
  const isDirty = content.key !== (fact?.key ?? '') || content.value !== (fact?.value ?? '');

  function saveContent(): void {
    setHasSubmitted(true);
    if (content.value === '') return;
    dispatch(factsSaved([{ ...content, id: (fact ?? replacedFact)?.id ?? createId() }]));
    onClose();
  }

  return (
    <>
      <Sheet
        title={t(fact ? 'editFact' : 'addFact')}
        onClose={isDirty ? () => setIsDiscardDialogOpen(true) : onClose}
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
            onChangeText={setKey}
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
            onChangeText={setValue}
            className="h-24"
          />
          {replacedFact && (
            <Text role="status" variant="footnote" tone="caution">
              {t('replacesFact', { value: replacedFact.value })}
            </Text>
          )}
        </View>
      </Sheet>
      {isDiscardDialogOpen && (
        <Dialog
          isDestructive
          title={t('discardTitle')}
          confirmLabel={t('discard')}
          onConfirm={onClose}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}
