import type { Plan, Purchase } from '@/domain/pro/entitlement';
import { DAY, SECOND } from '@/domain/time/units';
import { type Instant, toIso } from '@/domain/time/wallClock';
import type { BillingService, Product, PurchaseResult } from '@/services/billing/BillingService';
import { planOf, PRODUCT_IDS } from '@/services/billing/productIds';
import type { Clock } from '@/services/clock/Clock';

import { Signal } from './system/Signal';

export const STORE_MODES = ['succeed', 'cancel', 'fail', 'pending', 'slow', 'offline'] as const;
export type StoreMode = (typeof STORE_MODES)[number];

export const SLOW_STORE_DELAY = 2 * SECOND;

const FAKE_PRODUCTS: readonly Product[] = [
  { id: PRODUCT_IDS.monthly, plan: 'monthly', displayPrice: '$4.99', price: 4.99, periodMonths: 1 },
  { id: PRODUCT_IDS.yearly, plan: 'yearly', displayPrice: '$29.99', price: 29.99, periodMonths: 12 },
  { id: PRODUCT_IDS.lifetime, plan: 'lifetime', displayPrice: '$69.99', price: 69.99, periodMonths: null },
];

const PERIODS = { monthly: 30 * DAY, yearly: 365 * DAY };
/** Google Play refunds a purchase that the app hasn't acknowledged by then. */
const ACKNOWLEDGE_WITHIN = 3 * DAY;

interface Order {
  plan: Plan;
  boughtAt: Instant;
  /** Null while it renews, and for a lifetime unlock that stands. */
  endsAt: Instant | null;
  finished: boolean;
}

export interface SavedBilling {
  mode: StoreMode;
  orders: Order[];
  pendingPlan: Plan | null;
}

/** An app store account. Like the real ones, it says nothing when a subscription simply runs out. */
export class FakeBillingService implements BillingService {
  mode: StoreMode;
  /** Bought, and waiting for a parent's approval or a cash payment. */
  pendingPlan: Plan | null;
  /** Called in place of the store's subscription page. */
  onManage: (productId: string) => void = () => {};

  private readonly clock: Clock;
  private readonly changed = new Signal();
  private orders: Order[];

  constructor(clock: Clock, saved: SavedBilling = { mode: 'succeed', orders: [], pendingPlan: null }) {
    this.clock = clock;
    this.mode = saved.mode;
    this.orders = saved.orders;
    this.pendingPlan = saved.pendingPlan;
  }

  async getProducts(): Promise<Product[]> {
    await this.reach();
    return [...FAKE_PRODUCTS];
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.reach();
    const plan = planOf(productId);
    if (!plan || this.mode === 'fail') return { status: 'refused' };
    if (this.mode === 'cancel') return { status: 'cancelled' };
    if (this.mode === 'pending') {
      this.pendingPlan = plan;
      return { status: 'pending' };
    }
    this.own(plan);
    return { status: 'purchased', purchases: this.held() };
  }

  restore(): Promise<Purchase[]> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Purchase[]> {
    await this.reach();
    return this.held();
  }

  async completeUnfinished(): Promise<boolean> {
    await this.reach();
    const standing = this.standing();
    this.orders = standing.map((order) => ({ ...order, finished: true }));
    return standing.some(({ finished }) => !finished);
  }

  subscribe = this.changed.subscribe;

  async manageSubscription(productId: string): Promise<void> {
    this.onManage(productId);
  }

  /** What the account holds now, whatever the app believes. */
  held(): Purchase[] {
    return this.standing().map((order) => {
      const paidUntil = this.paidUntil(order);
      return {
        productId: PRODUCT_IDS[order.plan],
        plan: order.plan,
        expiresAt: paidUntil === null ? null : toIso(paidUntil),
        renews: paidUntil !== null && order.endsAt === null,
      };
    });
  }

  /** Bought before this install or on another phone, so the app isn't told. */
  own(plan: Plan): void {
    this.place(plan, true);
  }

  approvePending(): void {
    if (!this.pendingPlan) return;
    this.place(this.pendingPlan, false);
    this.pendingPlan = null;
    this.hint();
  }

  /** The subscription lapses at the end of the period that has been paid for. */
  cancelRenewal(): void {
    this.orders = this.standing().map((order) => ({ ...order, endsAt: this.paidUntil(order) }));
  }

  /** Takes back one plan, or everything, at once. */
  refund(plan?: Plan): void {
    this.orders = plan ? this.orders.filter((order) => order.plan !== plan) : [];
    this.hint();
  }

  save(): SavedBilling {
    return { mode: this.mode, orders: this.orders, pendingPlan: this.pendingPlan };
  }

  /** One subscription replaces the other. A lifetime unlock ends neither. */
  private place(plan: Plan, finished: boolean): void {
    const standing = this.standing();
    if (standing.some((order) => order.plan === plan)) {
      this.orders = standing.map((order) => (order.plan === plan ? { ...order, endsAt: null } : order));
      return;
    }
    const kept = standing.filter((order) => plan === 'lifetime' || order.plan === 'lifetime');
    this.orders = [...kept, { plan, boughtAt: this.clock.now(), endsAt: null, finished }];
  }

  private standing(): Order[] {
    const now = this.clock.now();
    return this.orders.filter(
      ({ boughtAt, endsAt, finished }) =>
        (endsAt === null || now < endsAt) && (finished || now < boughtAt + ACKNOWLEDGE_WITHIN),
    );
  }

  private paidUntil({ plan, boughtAt, endsAt }: Order): Instant | null {
    if (plan === 'lifetime') return null;
    const renewals = Math.max(0, Math.floor((this.clock.now() - boughtAt) / PERIODS[plan]));
    return endsAt ?? boughtAt + (renewals + 1) * PERIODS[plan];
  }

  private async reach(): Promise<void> {
    if (this.mode === 'slow')
      await new Promise<void>((resolve) => this.clock.after(SLOW_STORE_DELAY, resolve));
    if (this.mode === 'offline') throw new Error('The store can’t be reached.');
  }

  private hint(): void {
    if (this.mode !== 'offline') this.changed.emit();
  }
}
