import { useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { REPORT_REASONS, type ReportRequest } from '../../../contracts/ai';
import { reportAnswer } from '../../store/account/sagas';
import { toastShown } from '../../store/toasts/slice';
import { Button } from '../Button';
import { useTranslator } from '../hooks/useLocalization';
import { useRequestErrorFormatter } from '../hooks/useRequestErrorFormatter';
import { useSagaMutation } from '../hooks/useSagaMutation';
import { CheckRow, ListSection } from '../List';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';

type Reason = ReportRequest['reason'];

export function ReportSheet({ answer, onClose }: { answer: string; onClose: () => void }): ReactElement {
  const t = useTranslator('report');
  const dispatch = useDispatch();
  const formatError = useRequestErrorFormatter();
  const [selectedReason, setSelectedReason] = useState<Reason | null>(null);
  const report = useSagaMutation((reason: Reason) => reportAnswer(answer, reason), {
    onSuccess() {
      onClose();
      dispatch(toastShown({ text: t('sent') }));
    },
  });
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <Button
          label={t('submit')}
          isDisabled={selectedReason === null}
          isLoading={report.isPending}
          onPress={() => selectedReason && report.mutate(selectedReason)}
        />
      }
    >
      <ListSection footer={t('privacyNote')}>
        {REPORT_REASONS.map(reason => (
          <CheckRow
            key={reason}
            title={t(`reasons.${reason}`)}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListSection>
      {report.error && (
        <Text role="alert" variant="footnote" tone="critical" className="px-1">
          {formatError(report.error)}
        </Text>
      )}
    </Sheet>
  );
}
