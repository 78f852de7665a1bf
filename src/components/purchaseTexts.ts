import type { PurchaseResult } from '../store/actions/billingActions';

export const PURCHASE_TEXTS: Record<PurchaseResult, string> = {
  pro: 'Whirligig Pro is yours. Hot dog!',
  'nothing-to-restore': 'No purchase to restore',
  unavailable: 'Store unavailable, try again later',
};
