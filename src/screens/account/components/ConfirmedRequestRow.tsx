import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import type { SagaGenerator } from 'typed-redux-saga';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRequestErrorFormatter } from '../../../components/hooks/useRequestErrorFormatter';
import { useSagaMutation } from '../../../components/hooks/useSagaMutation';
import { ListRow } from '../../../components/List';
import { Dialog } from '../../../components/overlays/Dialog';
import { toastShown } from '../../../store/toasts/slice';

interface ConfirmedRequestRowProps {
  icon: LucideIcon;
  title: string;
  question: string;
  explanation: string;
  successText: string;
  isDeletion?: boolean;
  sendRequest: () => SagaGenerator<void>;
}

/** A row that asks first, then sends a request and shows its outcome in a toast. */
export function ConfirmedRequestRow({
  icon,
  title,
  question,
  explanation,
  successText,
  isDeletion,
  sendRequest,
}: ConfirmedRequestRowProps): ReactElement {
  const t = useTranslator('common');
  const dispatch = useDispatch();
  const formatError = useRequestErrorFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const request = useSagaMutation(sendRequest, {
    onSuccess: () => dispatch(toastShown({ text: successText })),
    onError: error => dispatch(toastShown({ text: formatError(error) })),
  });
  return (
    <>
      <ListRow
        icon={icon}
        iconColor={isDeletion ? 'danger' : 'graphite'}
        title={title}
        trailing={null}
        isDestructive={isDeletion}
        isDisabled={request.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={question}
          message={explanation}
          confirmLabel={isDeletion ? t('delete') : title}
          isDestructive={isDeletion}
          onConfirm={request.mutate}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
