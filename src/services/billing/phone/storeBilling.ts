import * as z from 'zod/v3';

import { PLANS, type Purchase } from '@/domain/pro/entitlement';
import { toIso } from '@/domain/time/wallClock';

import type { BillingModule } from '../../../../modules/billing';
import type { BillingService, Product } from '../BillingService';
import { planOf, PRODUCT_IDS } from '../productIds';
import { checkoutSchema, type StoreOrder, storeOrderSchema, storeProductSchema } from '../storeAnswers';

function purchasesIn(orders: readonly StoreOrder[]): Purchase[] {
  return PLANS.flatMap((plan) => {
    const order = orders.find(({ productId, state }) => productId === PRODUCT_IDS[plan] && state === 'paid');
    if (!order) return [];
    const { productId, expiresAt, renews } = order;
    return { productId, plan, expiresAt: expiresAt === undefined ? null : toIso(expiresAt), renews };
  });
}

const needsFinishing = ({ productId, state, finished }: StoreOrder) =>
  !finished && (state === 'paid' || state === 'ended') && planOf(productId) !== undefined;

/** What both stores' answers mean for Pro. */
export function storeBilling(store: BillingModule): BillingService {
  const getOrders = async () => z.array(storeOrderSchema).parse(JSON.parse(await store.getOrders()));

  async function getProducts(): Promise<Product[]> {
    const answer = await store.getProducts([PRODUCT_IDS.monthly, PRODUCT_IDS.yearly], [PRODUCT_IDS.lifetime]);
    const offered = z.array(storeProductSchema).parse(JSON.parse(answer));
    const products = PLANS.flatMap((plan) => {
      const product = offered.find(({ id }) => id === PRODUCT_IDS[plan]);
      return product ? { ...product, plan, periodMonths: product.periodMonths ?? null } : [];
    });
    if (products.length === 0) throw new Error('The store listed none of Daywon’s products.');
    return products;
  }

  /** The user has paid either way, so a failure holds nothing up. The next foreground tries again. */
  async function finish(orders: readonly StoreOrder[]): Promise<boolean> {
    const tokens = [...new Set(orders.filter(needsFinishing).map(({ token }) => token))];
    await Promise.allSettled(tokens.map((token) => store.finish(token)));
    return tokens.length > 0;
  }

  async function getEntitlement(): Promise<Purchase[]> {
    const orders = await getOrders();
    await finish(orders);
    const purchases = purchasesIn(orders);
    if (purchases.length > 0) return purchases;
    if (orders.some(({ state }) => state === 'unverified')) {
      throw new Error('The store couldn’t verify your purchase. Check the phone’s date and time.');
    }
    // Offline, both stores answer from a cache that knows nothing of the latest renewal.
    await getProducts();
    return [];
  }

  return {
    getProducts,
    getEntitlement,

    async purchase(productId) {
      const answer = await store.purchase(productId, productId !== PRODUCT_IDS.lifetime);
      const checkout = checkoutSchema.parse(JSON.parse(answer));
      if (checkout.status !== 'purchased') return { status: checkout.status };

      // The store's list can lag behind its own checkout, or fail just after it.
      const orders = [...checkout.orders, ...(await getOrders().catch(() => []))];
      await finish(orders);
      const states = orders.filter((order) => order.productId === productId).map(({ state }) => state);
      if (states.includes('paid')) return { status: 'purchased', purchases: purchasesIn(orders) };
      return { status: states.includes('pending') || states.includes('unverified') ? 'pending' : 'refused' };
    },

    async restore() {
      try {
        await store.sync();
      } catch (error) {
        // Declining to sign in takes nothing away from what the phone already knows.
        if (purchasesIn(await getOrders()).length === 0) throw error;
      }
      return getEntitlement();
    },

    completeUnfinished: async () => finish(await getOrders()),

    subscribe(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },

    manageSubscription: (productId) => store.manageSubscription(productId),
  };
}
