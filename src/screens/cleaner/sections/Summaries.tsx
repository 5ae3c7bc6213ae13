import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useFileQuery } from '../../../components/files/useFileQuery';
import { Gauge } from '../../../components/Gauge';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { useWindow } from '../../../components/hooks/useWindow';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import type { CleanupResult } from '../../../domain/cleaner/cleanup';
import type { CleanerItem } from '../../../domain/cleaner/items';
import type { CleanerProgress } from '../../../domain/cleaner/scan';
import { listVolumes } from '../../../store/fileManager/listings';

function Summary({ title, message, children }: { title: string; message: string; children: ReactNode }): ReactElement {
  return (
    <View className="grow justify-center gap-2 px-4">
      {children}
      <Text role="heading" variant="header" className="mt-5 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function Introduction({ onScan }: { onScan: () => void }): ReactElement {
  const t = useTranslator('cleaner');
  const { formatFileSize } = useFormatter();
  const volume = useFileQuery(listVolumes, undefined).result?.data?.find(candidate => candidate.isPrimary);
  return (
    <>
      <Summary title={t('introTitle')} message={t('introMessage')}>
        {volume && (
          <Gauge label={t('storageUsed')} color="teal" progress={1 - volume.freeBytes / volume.totalBytes}>
            <Text variant="title">{formatFileSize(volume.freeBytes)}</Text>
            <Text variant="footnote" tone="muted">
              {t('freeOf', { total: formatFileSize(volume.totalBytes) })}
            </Text>
          </Gauge>
        )}
      </Summary>
      <Button label={t('scan')} onPress={onScan} />
    </>
  );
}

export function Progress({
  label,
  percent,
  fileCount,
  onCancel,
}: CleanerProgress & { label: string; onCancel: () => void }): ReactElement {
  const t = useTranslator('cleaner');
  const tCommon = useTranslator('common');
  const { formatNumber } = useFormatter();
  return (
    <>
      <Summary title={label} message={t('checkedCount', { count: fileCount, number: formatNumber(fileCount) })}>
        <Gauge label={label} color="primary" progress={percent / 100}>
          <Text variant="result">{formatNumber(percent / 100, { style: 'percent' })}</Text>
        </Gauge>
      </Summary>
      <Button label={tCommon('cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}

export function Outcome({
  result,
  onReview,
}: {
  result: CleanupResult;
  onReview: (items: CleanerItem[]) => void;
}): ReactElement {
  const t = useTranslator('cleaner');
  const tFiles = useTranslator('files');
  const tCommon = useTranslator('common');
  const { formatFileSize } = useFormatter();
  const { goBack } = useWindow();
  const { freedBytes, deletedCount, keptCount, remainingItems } = result;
  const deletedText = tFiles('completed.delete', { count: deletedCount });
  return (
    <EmptyState
      icon={keptCount > 0 ? ShieldCheck : Check}
      iconColor={keptCount > 0 ? 'warning' : 'success'}
      title={t('freed', { size: formatFileSize(freedBytes) })}
      message={keptCount > 0 ? `${deletedText} ${t('keptCount', { count: keptCount })}` : deletedText}
    >
      <Button label={tCommon('done')} onPress={goBack} />
      {remainingItems.length > 0 && (
        <Button label={t('reviewRest')} variant="secondary" onPress={() => onReview(remainingItems)} />
      )}
    </EmptyState>
  );
}
