import type { Plan, Purchase } from '@/domain/pro/entitlement';

export interface Product {
  id: string;
  plan: Plan;
  /** As the store words it, currency included. */
  displayPrice: string;
  /** In the same currency for all products, for working out the saving. */
  price: number;
  /** The length of one billing period. Null for lifetime. */
  periodMonths: number | null;
}

export type PurchaseResult =
  /** With everything now held, the new purchase included. */
  { status: 'purchased'; purchases: Purchase[] } | { status: 'pending' | 'cancelled' | 'refused' };

/** A call rejects when the store can't be reached. A list of purchases is always a definite, complete answer. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May ask the user to sign in, so only on a tap. */
  restore(): Promise<Purchase[]>;
  getEntitlement(): Promise<Purchase[]>;
  /** Finishes or acknowledges purchases that went through while the app wasn't looking. True if there were any. */
  completeUnfinished(): Promise<boolean>;
  /** Hints that the entitlement changed: a pending purchase went through, a renewal, a refund. */
  subscribe(listener: () => void): () => void;
  manageSubscription(productId: string): Promise<void>;
}
