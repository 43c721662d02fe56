import { usePurchaseStore } from '../../hooks/useStoreState';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function PurchaseActions() {
  const { price, operation, notice, loadPrice, buyPremium, restorePremium } = usePurchaseStore(
    (state) => state,
  );

  function getMainAction() {
    if (operation === 'buy') return { label: 'Waiting for the store…', run: buyPremium };
    if (price !== null) return { label: `Unlock for ${price}`, run: buyPremium };
    return {
      label: operation === 'loadPrice' ? 'Getting the price…' : 'Try again',
      run: loadPrice,
    };
  }

  const mainAction = getMainAction();
  return (
    <>
      {notice === null && (
        <AppText variant="caption" color="textSecondary" isCentered>
          Pay once. No subscription, no ads.
        </AppText>
      )}
      <Button
        label={mainAction.label}
        isBusy={operation === 'buy' || operation === 'loadPrice'}
        isDisabled={operation === 'restore'}
        onPress={() => void mainAction.run()}
      />
      <Button
        variant="text"
        label="Restore purchases"
        isBusy={operation === 'restore'}
        isDisabled={operation === 'buy'}
        onPress={() => void restorePremium()}
      />
    </>
  );
}
