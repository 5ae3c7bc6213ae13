import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useSagaMutation } from '../../../components/hooks/useSagaMutation';
import { ListRow } from '../../../components/List';
import type { PurchaseService } from '../../../services/premium/purchases';
import { restorePurchases } from '../../../store/purchases/sagas';
import { toastShown } from '../../../store/toasts/slice';

export function RestorePurchasesRow({ store }: { store: PurchaseService }): ReactElement {
  const t = useTranslator('plans');
  const dispatch = useDispatch();
  const { isPending, mutate } = useSagaMutation(() => restorePurchases(store), {
    onSuccess: outcome => dispatch(toastShown({ text: t(`outcomes.${outcome}`) })),
    onError: () => dispatch(toastShown({ text: t('restoreFailed') })),
  });
  return (
    <ListRow
      icon={ReceiptText}
      iconColor="teal"
      title={t(isPending ? 'restoringPurchases' : 'restorePurchases')}
      trailing={null}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}
