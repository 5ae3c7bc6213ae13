import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { paidPlanSchema, PRODUCT_IDS, type PaidPlan } from '../../../../contracts/purchases';
import { getBackendClient } from '../../../api/client';
import { useFormatter } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import type { Product } from '../../../services/premium/purchases';
import { selectIsOnline } from '../../../store/device/slice';

export interface PlanOffer {
  plan: PaidPlan;
  price: number;
  formattedPrice: string;
}

/** Loads the store's prices, and again when connectivity changes. */
export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const services = useServices();
  const { formatNumber } = useFormatter();
  const isOnline = useSelector(selectIsOnline);

  function listOffers(products: Product[]): PlanOffer[] {
    return paidPlanSchema.options.flatMap(plan => {
      const product = products.find(({ productId }) => productId === PRODUCT_IDS[plan]);
      if (!product) return [];
      const price = product.priceMicros / 1_000_000;
      return {
        plan,
        price,
        formattedPrice: formatNumber(price, { style: 'currency', currency: product.currencyCode }),
      };
    });
  }

  return useQuery(
    {
      queryKey: ['products', isOnline],
      queryFn: services.purchases?.listProducts ?? skipToken,
      select: listOffers,
      retry: false,
    },
    getBackendClient(services).queryClient,
  );
}
