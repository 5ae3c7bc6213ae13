import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { useSagaTask } from '../../../components/hooks/useSagaTask';
import { ProgressBar } from '../../../components/Indicators';
import { TextDialog } from '../../../components/overlays/Dialog';
import { Sheet } from '../../../components/overlays/Sheet';
import { findNameProblem, MAX_NAME_BYTES } from '../../../domain/files/entryNames';
import { saveScan } from '../scan/sagas';

function toPdfName(name: string): string {
  return `${name.replace(/\.pdf$/i, '')}.pdf`;
}

export function SaveBar({ onAddPage }: { onAddPage: () => void }): ReactElement {
  const t = useTranslator('camera');
  const tFiles = useTranslator('files');
  const tCommon = useTranslator('common');
  const { clock } = useServices();
  const { startTask, cancelTask } = useSagaTask();
  const [isNaming, setIsNaming] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  function validateName(name: string): string | null {
    const problem = findNameProblem(toPdfName(name));
    return problem && tFiles(`nameProblem.${problem}`);
  }

  function startSaving(name: string): void {
    startTask(function* () {
      try {
        setProgress(0);
        yield* saveScan(toPdfName(name), setProgress);
      } finally {
        setProgress(null);
      }
    });
  }

  return (
    <View className="flex-row gap-2 px-4 pb-3 pt-1">
      <Button label={t('addPage')} variant="secondary" className="flex-1" onPress={onAddPage} />
      <Button label={t('savePdf')} className="flex-1" onPress={() => setIsNaming(true)} />
      {isNaming && (
        <TextDialog
          title={t('savePdf')}
          fieldLabel={tFiles('name')}
          initialText={t('defaultName', { date: lightFormat(clock.getNow(), 'yyyy-MM-dd HH.mm') })}
          maxLength={MAX_NAME_BYTES}
          validateText={validateName}
          onSubmit={startSaving}
          onClose={() => setIsNaming(false)}
        />
      )}
      {progress !== null && (
        <Sheet
          title={t('savingPdf')}
          onClose={cancelTask}
          footer={<Button label={tCommon('cancel')} variant="secondary" onPress={cancelTask} />}
        >
          <ProgressBar label={t('savingPdf')} progress={progress} />
        </Sheet>
      )}
    </View>
  );
}
