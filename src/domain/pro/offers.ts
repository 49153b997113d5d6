import { type Entitlement, type Plan, PLANS } from './entitlement';

interface Offer {
  plan: Plan;
  price: number;
  periodMonths: number | null;
}

const perMonth = ({ price, periodMonths }: Offer) => (periodMonths ? price / periodMonths : null);

/** The whole percentage saved against paying monthly, rounded down so that it is never overstated. */
export function savingOf(offer: Offer, offers: readonly Offer[]): number | null {
  const monthly = offers.find(({ plan }) => plan === 'monthly');
  const usual = monthly && perMonth(monthly);
  const offered = perMonth(offer);
  if (!usual || offered === null) return null;
  // In floating point, exactly 20% can come out as 19.999….
  const percent = Math.floor(100 * (1 - offered / usual) + 1e-9);
  return percent > 0 ? percent : null;
}

/** Only a longer plan is sold to someone who has one. Moving to a shorter one is done in the store's account. */
export const offersFor = <O extends Offer>({ source }: Entitlement, offers: readonly O[]): O[] =>
  offers.filter(({ plan }) => !source || PLANS.indexOf(plan) > PLANS.indexOf(source));

/** The subscription that a lifetime owner is still being charged for. */
export const needlessSubscription = ({ source, renewingProductId }: Entitlement): string | null =>
  source === 'lifetime' ? renewingProductId : null;

/** The subscription to manage in the store: one that still charges, or else the one that gives Pro. */
export const subscriptionOf = ({ source, productId, renewingProductId }: Entitlement): string | null =>
  renewingProductId ?? (source === 'lifetime' ? null : productId);
