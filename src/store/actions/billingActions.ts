import { shallow } from 'zustand/vanilla/shallow';
import type { Entitlement } from '../../domain/schema/settings';
import type { StoreContext } from '../storeContext';

export type PurchaseResult = 'pro' | 'nothing-to-restore' | 'unavailable';

export type BillingActions = {
  /** Keeps the stored entitlement when the store is unreachable. */
  refreshEntitlement: () => Promise<void>;
  buyPro: () => Promise<PurchaseResult>;
  restorePurchases: () => Promise<PurchaseResult>;
};

export function createBillingActions({ services, getDocument, applyChange }: StoreContext): BillingActions {
  const { billing, logger } = services;

  /** Resolves `null` when the request fails. */
  async function requestEntitlement(
    method: 'currentEntitlement' | 'buy' | 'restore',
  ): Promise<Entitlement | null> {
    try {
      return await billing[method]();
    } catch (error) {
      logger.logError(`billing.${method}`, error);
      return null;
    }
  }

  function storeEntitlement(entitlement: Entitlement): void {
    applyChange((document) =>
      shallow(document.entitlement, entitlement) ? document : { ...document, entitlement },
    );
  }

  return {
    async refreshEntitlement() {
      const entitlementBeforeRequest = getDocument().entitlement;
      const entitlement = await requestEntitlement('currentEntitlement');
      // A slow response must not overwrite a purchase that was made in the meantime.
      if (entitlement && getDocument().entitlement === entitlementBeforeRequest)
        storeEntitlement(entitlement);
    },
    async buyPro() {
      const entitlement = await requestEntitlement('buy');
      if (!entitlement?.pro) return 'unavailable';
      storeEntitlement(entitlement);
      return 'pro';
    },
    async restorePurchases() {
      const entitlement = await requestEntitlement('restore');
      if (!entitlement) return 'unavailable';
      storeEntitlement(entitlement);
      return entitlement.pro ? 'pro' : 'nothing-to-restore';
    },
  };
}
