import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import type { PaidPlan } from '../../../../contracts/purchases';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { CheckIndicator } from '../../../components/Indicators';
import { Text } from '../../../components/Text';
import { selectPlan } from '../../../store/account/slice';
import type { PlanOffer } from '../hooks/usePlanOffers';

interface PlanPickerProps {
  offers: PlanOffer[];
  selectedPlan: PaidPlan;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanPicker({ offers, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const t = useTranslator('plans');
  const { formatNumber } = useFormatter();
  const currentPlan = useSelector(selectPlan);
  const monthlyPrice = offers.find(offer => offer.plan === 'monthly')?.price;

  function getBadgeText({ plan, price }: PlanOffer): string | null {
    if (plan === currentPlan) return t('current');
    const savedPercent = plan === 'yearly' && monthlyPrice ? Math.floor(100 * (1 - price / (12 * monthlyPrice))) : 0;
    return savedPercent > 0
      ? t('saving', { percentage: formatNumber(savedPercent / 100, { style: 'percent' }) })
      : null;
  }

  return (
    <View role="radiogroup" aria-label={t('choosePlan')} className="gap-2">
      {offers.map(offer => {
        const isSelected = offer.plan === selectedPlan;
        const badgeText = getBadgeText(offer);
        return (
          <Pressable
            key={offer.plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(offer.plan)}
            className={`min-h-14 flex-row items-center gap-3 rounded-card border-2 bg-card px-3.5 py-2 active:opacity-70 ${isSelected ? 'border-primary' : 'border-transparent'}`}
          >
            <CheckIndicator isChecked={isSelected} />
            <View className="flex-1 flex-row flex-wrap items-center gap-2">
              <Text weight="semibold">{t(`names.${offer.plan}`)}</Text>
              {badgeText !== null && (
                <View className="rounded-full bg-violet px-2 py-0.5">
                  <Text variant="caption" tone="white" weight="semibold">
                    {badgeText}
                  </Text>
                </View>
              )}
            </View>
            <View className="items-end">
              <Text weight="semibold">{offer.formattedPrice}</Text>
              <Text variant="caption" tone="muted">
                {t(`periods.${offer.plan}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
