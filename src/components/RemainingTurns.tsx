import type { ReactElement } from 'react';
import { accountBinding } from '../store/account/slice';
import { quotaBinding, selectRemainingTurnCount } from '../store/cloud/slice';
import { useTranslator } from './hooks/useLocalization';
import { useNow } from './hooks/useNow';
import { usePersisted } from './hooks/usePersisted';
import { useSelectorWith } from './hooks/useSelectorWith';
import { Text } from './Text';

/** Today's remaining AI turns on the free plan. */
export function RemainingTurns(): ReactElement | null {
  const t = useTranslator('assistant');
  const statuses = [usePersisted(accountBinding), usePersisted(quotaBinding)];
  const count = useSelectorWith(selectRemainingTurnCount, useNow());
  if (count === null || statuses.includes('loading')) return null;
  return (
    <Text variant="caption" tone="muted" className="py-1.5 text-center">
      {t('remainingTurns', { count })}
    </Text>
  );
}
