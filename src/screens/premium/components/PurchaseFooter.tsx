import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../components/hooks/useAppNavigation';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useSagaMutation } from '../../../components/hooks/useSagaMutation';
import { Text } from '../../../components/Text';
import type { PurchaseService } from '../../../services/premium/purchases';
import { selectIsSignedIn, selectPlan } from '../../../store/account/slice';
import { buyPlan } from '../../../store/purchases/sagas';
import { toastShown } from '../../../store/toasts/slice';
import type { PlanOffer } from '../hooks/usePlanOffers';

export function PurchaseFooter({ store, offer }: { store: PurchaseService; offer: PlanOffer }): ReactElement {
  const t = useTranslator('plans');
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const currentPlan = useSelector(selectPlan);
  const purchase = useSagaMutation(() => buyPlan(store, offer.plan), {
    onSuccess(outcome) {
      if (outcome !== 'cancelled') dispatch(toastShown({ text: t(`outcomes.${outcome}`) }));
      if (outcome === 'active' && navigation.isFocused()) navigation.popTo('Premium');
    },
  });
  const isCurrentPlan = offer.plan === currentPlan;
  const lifetimeNoteKey = currentPlan === 'free' ? 'lifetimeNote' : 'subscriptionRemainsNote';

  return (
    <View className="gap-2 border-t border-separator px-4 py-3">
      {purchase.isError && (
        <Text role="alert" variant="footnote" tone="critical" className="text-center">
          {t('purchaseFailed')}
        </Text>
      )}
      {isSignedIn ? (
        <Button
          label={isCurrentPlan ? t('current') : t(`buy.${offer.plan}`, { price: offer.formattedPrice })}
          isDisabled={isCurrentPlan || currentPlan === 'lifetime'}
          isLoading={purchase.isPending}
          onPress={purchase.mutate}
        />
      ) : (
        <Button label={t('signInFirst')} onPress={() => navigation.navigate('SignIn')} />
      )}
      <Text variant="caption" tone="muted" className="text-center">
        {t(offer.plan === 'lifetime' ? lifetimeNoteKey : 'renewalNote')}
      </Text>
    </View>
  );
}
