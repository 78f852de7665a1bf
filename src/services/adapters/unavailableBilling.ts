import type { Billing } from '../ports/billing';

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('The store is unreachable: no billing adapter is configured'));
}

/** The app includes no billing library. docs/releasing.md describes the adapter that replaces this one. */
export const unavailableBilling: Billing = {
  getProduct: rejectRequest,
  buy: rejectRequest,
  restore: rejectRequest,
  currentEntitlement: rejectRequest,
};
