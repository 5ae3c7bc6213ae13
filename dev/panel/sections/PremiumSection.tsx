import type { ReactElement } from 'react';
import type { FakePurchase } from '../../backend/devContracts';
import { PAYMENT_RESULTS } from '../../fakes/premium/purchases';
import { useFakeState } from '../../web/useFakeState';
import { PanelSection, SelectControl, type SectionProps } from '../controls';

const UNINSTALLED_APP_COUNT = 3;
const PURCHASE_CHANGES: [label: string, changes: Partial<FakePurchase>][] = [
  ['Complete or renew the payment', { state: 'active' }],
  ['Expire or refund the purchase', { state: 'expired' }],
];

export function PremiumSection({ phone: { apps, purchases } }: SectionProps): ReactElement {
  const paymentResult = useFakeState(purchases.paymentResult);
  const hasPurchase = useFakeState(purchases.purchaseTokens).length > 0;

  function uninstallApps(): void {
    const userApps = apps.installedApps.get().filter(app => !app.isSystemApp && app.profile === 'personal');
    userApps.slice(0, UNINSTALLED_APP_COUNT).forEach(app => apps.uninstallPackage(app.packageName));
  }

  return (
    <PanelSection title="Google Play and backup">
      <SelectControl
        label="Next payment"
        options={PAYMENT_RESULTS}
        value={paymentResult}
        onChange={purchases.paymentResult.set}
      />
      {PURCHASE_CHANGES.map(([label, changes]) => (
        <button key={label} disabled={!hasPurchase} onClick={() => void purchases.updateLatestPurchase(changes)}>
          {label}
        </button>
      ))}
      <button onClick={uninstallApps}>Uninstall {UNINSTALLED_APP_COUNT} apps</button>
      <pre>To see missing apps: back up, reset to a new phone, uninstall apps, then sign in and restore.</pre>
    </PanelSection>
  );
}
