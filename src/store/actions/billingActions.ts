import { entitlementFrom, isDueForCheck, type Purchase } from '@/domain/pro/entitlement';
import { Refusal } from '@/domain/Refusal';
import type { PurchaseResult } from '@/services/billing/BillingService';

import type { Context } from '../Context';
import { flush } from '../persistence/save';
import { change } from '../reconcile/reconcile';

// The store is asked outside the queue of changes, so that neither launch nor a ring ever waits for it.

const unreachable = () =>
  Promise.reject(new Refusal('The store can’t be reached. Check your connection and try again.'));

const hold = (context: Context, purchases: Purchase[], isStillNews = () => true) =>
  change(context, async () => {
    if (!isStillNews()) return;
    context.set({ entitlement: entitlementFrom(purchases, context.services.clock.now()) });
    await flush(context);
  });

/** Completes unfinished purchases, and asks the store where there is cause. Only its definite answer ends Pro. */
export async function checkEntitlement(
  context: Context,
  cause: 'launch' | 'foreground' | 'hint',
): Promise<void> {
  const { billing, clock } = context.services;
  const completed = await billing.completeUnfinished().catch(() => false);
  const cached = context.get().entitlement;
  // A free user has no cache to trust, and may have paid before a reinstall or a crash.
  const isDue = cached.isPro ? isDueForCheck(cached, clock.now()) : cause === 'launch';
  if (!completed && !isDue && cause !== 'hint') return;

  const purchases = await billing.getEntitlement().catch(() => null);
  if (!purchases || (!cached.isPro && purchases.length === 0)) return;
  // A slow answer must not undo a purchase made while it was on its way.
  await hold(context, purchases, () => context.get().entitlement === cached);
}

export function billingActions(context: Context) {
  const { billing } = context.services;
  return {
    loadProducts: () => billing.getProducts().catch(unreachable),

    async purchase(productId: string): Promise<PurchaseResult['status']> {
      const result = await billing.purchase(productId).catch(unreachable);
      if (result.status === 'purchased') await hold(context, result.purchases);
      return result.status;
    },

    /** Neither store tells the app when a subscription is cancelled. */
    checkSubscription: () => checkEntitlement(context, 'hint'),

    /** Apple's page is a sheet over the app, and this resolves as it closes. Google's is another app. */
    async manageSubscription(productId: string): Promise<void> {
      await billing.manageSubscription(productId);
      void Promise.allSettled([checkEntitlement(context, 'hint')]);
    },

    /** Resolves with whether there was anything to restore. */
    async restorePurchases(): Promise<boolean> {
      const purchases = await billing.restore().catch(unreachable);
      if (purchases.length > 0) await hold(context, purchases);
      return purchases.length > 0;
    },
  };
}
