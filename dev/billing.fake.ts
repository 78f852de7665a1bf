import { FREE_ENTITLEMENT } from '../src/domain/schema/document';
import type { Entitlement } from '../src/domain/schema/settings';
import type { Billing } from '../src/services/ports/billing';

export const BILLING_STATES = ['free', 'pro', 'offline', 'refuses'] as const;
export const SANDBOX_DELAY_MILLISECONDS = 600;

const PRODUCT = { productId: 'whirligig.sandbox.pro', localizedPrice: '$4.99' };

export type BillingState = (typeof BILLING_STATES)[number];

export type FakeBilling = Billing & { state: BillingState };

function waitForSandbox(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SANDBOX_DELAY_MILLISECONDS));
}

/** `offline` rejects every call; `refuses` rejects `buy` and `restore` only. */
export function createFakeBilling(initialState: BillingState, onPurchase?: () => void): FakeBilling {
  function assertStateIsNot(...failingStates: BillingState[]): void {
    if (failingStates.includes(billing.state))
      throw new Error(`The sandbox store is in state "${billing.state}"`);
  }

  function getEntitlement(): Entitlement {
    return billing.state === 'pro'
      ? { pro: true, productId: PRODUCT.productId, verifiedAt: new Date().toISOString() }
      : FREE_ENTITLEMENT;
  }

  const billing: FakeBilling = {
    state: initialState,
    async getProduct() {
      await waitForSandbox();
      assertStateIsNot('offline');
      return PRODUCT;
    },
    async buy() {
      await waitForSandbox();
      assertStateIsNot('offline', 'refuses');
      billing.state = 'pro';
      onPurchase?.();
      return getEntitlement();
    },
    async restore() {
      await waitForSandbox();
      assertStateIsNot('offline', 'refuses');
      return getEntitlement();
    },
    async currentEntitlement() {
      assertStateIsNot('offline');
      return getEntitlement();
    },
  };
  return billing;
}
