import { routes } from '../../lib/routes';
import { suspendLongTimeouts } from '../support/faults';

const UNLOCK = /^Unlock for/;
const UNAVAILABLE_MESSAGE = 'Purchase unavailable, try later';
const scenario = { path: routes.premium };

function buildBillingState(billing, taps, expectedText) {
  return { scenario: { ...scenario, query: { billing } }, taps, expectedText };
}

/** The price arrives, and the request that `controlName` starts never does. */
function buildBusyState(controlName, expectedText) {
  return {
    scenario: { ...scenario, query: { billingDelayMs: 2000 } },
    async act(app) {
      await app.getControl(UNLOCK).waitFor();
      await suspendLongTimeouts(app.page);
      await app.tap(controlName);
    },
    expectedText,
  };
}

export const premiumStates = {
  'premium-loading': {
    scenario: { path: routes.settings, query: { billingDelayMs: 60_000 } },
    isTransient: true,
    taps: [/^Premium/],
    expectedText: 'Getting the price…',
  },
  'premium-offer': { scenario, expectedText: UNLOCK },
  'premium-buying': buildBusyState(UNLOCK, 'Waiting for the store…'),
  'premium-restoring': buildBusyState('Restore purchases', 'Restore purchases'),
  'premium-purchased': buildBillingState('success', [UNLOCK], 'Premium unlocked. Thank you!'),
  'premium-pending': buildBillingState('pending', [UNLOCK], 'Waiting for approval'),
  'premium-cancelled': buildBillingState('cancelled', [UNLOCK], /^Pay once/),
  'premium-purchase-failed': buildBillingState('error', [UNLOCK], UNAVAILABLE_MESSAGE),
  'premium-unavailable': buildBillingState('unavailable', [], UNAVAILABLE_MESSAGE),
  'premium-not-found': buildBillingState('success', ['Restore purchases'], 'No purchase found'),
  'premium-restored': {
    scenario: { ...scenario, rawValues: { 'fake-store:owned': 'true' } },
    taps: ['Restore purchases'],
    expectedText: 'Premium restored',
  },
  'premium-owned': {
    scenario: { ...scenario, settings: { premium: true } },
    expectedText: 'It’s all yours',
  },
};
