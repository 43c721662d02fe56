import { registerDevMenuItems } from 'expo-dev-client';

import {
  createFakeBilling,
  DEFAULT_FAKE_BILLING_OPTIONS,
  FAKE_OUTCOMES,
  type FakeBillingOptions,
} from './fakeBilling';
import { createDeviceServices } from '../services/deviceServices';
import type { Services } from '../services/Services';

/** Longer than the app's 15-second purchase timeout. */
const SLOW_REPLY_DELAY_MS = 20_000;

/** The device services with a fake store, which is controlled from the development menu. */
export function createPhoneServices(): Services {
  let options = DEFAULT_FAKE_BILLING_OPTIONS;
  const billing = createFakeBilling(() => options);

  function updateOptions(changes: Partial<FakeBillingOptions>): void {
    options = { ...options, ...changes };
    registerMenuItems();
  }

  // Menu items have no checked state, so each change registers them again under new names.
  function registerMenuItems(): void {
    const isSlow = options.delayMs > 0;
    const items = [
      ...FAKE_OUTCOMES.map((outcome) => ({
        name: `Store outcome: ${outcome}${outcome === options.outcome ? ' (selected)' : ''}`,
        callback: () => updateOptions({ outcome }),
      })),
      {
        name: `Store: turn slow reply ${isSlow ? 'off' : 'on'}`,
        callback: () => updateOptions({ delayMs: isSlow ? 0 : SLOW_REPLY_DELAY_MS }),
      },
      { name: 'Store: approve pending purchase', callback: billing.approvePendingPurchase },
      { name: 'Store: refund purchase', callback: billing.refundPurchase },
    ];
    void registerDevMenuItems(items.map((item) => ({ ...item, shouldCollapse: true })));
  }

  registerMenuItems();
  return { ...createDeviceServices(), billing };
}
