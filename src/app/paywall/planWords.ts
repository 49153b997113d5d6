import type { Plan } from '@/domain/pro/entitlement';
import type { Product } from '@/services/billing/BillingService';
import type { Device } from '@/services/device/Device';

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const STORE_NAMES: Record<Device['platform'], string> = { ios: 'App Store', android: 'Google Play' };

function everyPeriod(months: number): string {
  if (months === 12) return 'every year';
  return months === 1 ? 'every month' : `every ${months} months`;
}

export const describeRenewal = ({ periodMonths }: Product): string =>
  periodMonths ? `Renews ${everyPeriod(periodMonths)}` : 'Pay once';

export const describePrice = ({ displayPrice, periodMonths }: Product): string =>
  `${displayPrice} ${periodMonths ? everyPeriod(periodMonths) : 'once'}`;

export const describeCharge = (product: Product, platform: Device['platform']): string =>
  product.periodMonths
    ? `${describePrice(product)}. Renews until you cancel in your ${STORE_NAMES[platform]} account, at least a day before it is due.`
    : `${describePrice(product)}, charged to your ${STORE_NAMES[platform]} account. It never renews and never runs out.`;

/** What to say when the store has answered and no new plan came of it. */
export const STORE_REPLIES = {
  cancelled: { tone: 'info', text: 'Purchase cancelled. You weren’t charged.' },
  refused: { tone: 'error', text: 'The store refused the purchase. Check your payment method.' },
  pending: {
    tone: 'warning',
    text: 'Your purchase is pending. Pro starts as soon as the store approves it.',
  },
  nothingToRestore: { tone: 'info', text: 'Nothing to restore on this store account.' },
  restored: { tone: 'good', text: 'Your purchase is restored.' },
} as const;
