import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { ProgressBar } from '../../../components/Indicators';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { operationCancelled, setupChosen, type BackupOperation } from '../../../store/backup/slice';
import { StatusCard } from './StatusCard';

const PHASE_ICONS = {
  upload: CloudUpload,
  download: CloudDownload,
  setupChoice: CloudDownload,
  apply: CloudDownload,
  delete: CloudOff,
};

export function BackupProgress({ operation: { phase, progress } }: { operation: BackupOperation }): ReactElement {
  const t = useTranslator('backup');
  const tCommon = useTranslator('common');
  const dispatch = useDispatch();
  const { formatNumber } = useFormatter();
  const title = t(`phases.${phase}`);
  const cancelOperation = (): unknown => dispatch(operationCancelled());
  return (
    <StatusCard
      icon={PHASE_ICONS[phase]}
      color="primary"
      title={title}
      message={formatNumber(progress, { style: 'percent' })}
    >
      <ProgressBar label={title} progress={progress} />
      <Button
        label={tCommon('cancel')}
        variant="secondary"
        isDisabled={phase === 'apply' || phase === 'delete'}
        onPress={cancelOperation}
      />
      {phase === 'setupChoice' && (
        <Sheet
          title={t('setupChoice.title')}
          onClose={cancelOperation}
          footer={
            <>
              <Button label={t('setupChoice.backup')} onPress={() => dispatch(setupChosen('backup'))} />
              <Button
                label={t('setupChoice.phone')}
                variant="secondary"
                onPress={() => dispatch(setupChosen('phone'))}
              />
            </>
          }
        >
          <Text tone="muted" className="px-1">
            {t('setupChoice.message')}
          </Text>
        </Sheet>
      )}
    </StatusCard>
  );
}
