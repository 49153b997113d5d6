import { type Plan, PLANS } from '@/domain/pro/entitlement';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Readonly<Record<Plan, string>> = {
  monthly: 'app.daywon.pro.monthly',
  yearly: 'app.daywon.pro.yearly',
  lifetime: 'app.daywon.pro.lifetime',
};

export const planOf = (productId: string): Plan | undefined =>
  PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
