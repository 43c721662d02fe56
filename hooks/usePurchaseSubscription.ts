import { useEffect } from 'react';

import { useServices } from './AppProvider';
import { usePurchaseStore } from './useStoreState';

/** Grants Premium for purchases that complete late, or while the app is closed. */
export function usePurchaseSubscription(): void {
  const { billing } = useServices();
  const grantPremium = usePurchaseStore((state) => state.grantPremium);
  useEffect(() => billing.subscribe(grantPremium), [billing, grantPremium]);
}
