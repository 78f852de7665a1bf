import type { Entitlement } from '../../domain/schema/settings';

export type Product = { productId: string; localizedPrice: string };

/** Every method rejects when the store is unreachable or refuses the request. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
