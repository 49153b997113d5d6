import { PRODUCT_IDS } from '@/services/billing/productIds';

import { SLOW_STORE_DELAY, type StoreMode } from '../../dev/FakeBillingService';
import { MINUTE, print } from '../oracle/time';
import type { SleepSample } from '../oracle/World';
import type { Life } from './Life';

const anyPlan = ({ dice }: Life) =>
  dice.oneOf(['monthly', 'monthly', 'monthly', 'yearly', 'lifetime'] as const);

/** What the app answers doesn't matter: the oracle holds its Pro to the truth about the account. */
async function askStore(life: Life, deed: string, detail: string, request: () => Promise<unknown>) {
  const { mode } = life.phone.billing;
  if (mode === 'succeed') life.oracle.account.occasion = 'purchase';
  await life.ask(
    deed,
    detail,
    () => Promise.resolve(void request().catch(() => {})),
    () => true,
  );
  if (mode === 'slow') await life.wait(life.dice.between(0, 2 * SLOW_STORE_DELAY));
}

export function buy(life: Life) {
  const plan = anyPlan(life);
  return askStore(life, 'buy', plan, () => life.phone.store.actions.purchase(PRODUCT_IDS[plan]));
}

export const restore = (life: Life) =>
  askStore(life, 'restore', '', () => life.phone.store.actions.restorePurchases());

export function setStore(life: Life, mode: StoreMode) {
  life.note(mode === 'offline' ? 'store outage' : 'store set to', mode === 'offline' ? '' : mode);
  life.phone.billing.mode = mode;
}

export function approvePurchase(life: Life) {
  const { billing } = life.phone;
  life.oracle.account.approved = billing.held().length === 0;
  return life.happen('approve a pending purchase', () => billing.approvePending());
}

export const cancelRenewal = (life: Life) =>
  life.happen('cancel renewal', ({ billing }) => billing.cancelRenewal());

export const refund = (life: Life) => life.happen('refund', ({ billing }) => billing.refund());

export function buyElsewhere(life: Life) {
  life.oracle.account.approved = false;
  return life.happen('buy on another phone', ({ billing }) => billing.own(anyPlan(life)));
}

/** A tracker's samples for the last hour before each Smart Wake alarm. Each can be read once it has ended. */
export async function wearTracker(life: Life) {
  const { dice, world } = life;
  const sleep = world.coming
    .filter(({ alarm }) => alarm.window !== null)
    .slice(0, 2)
    .flatMap(({ at }) =>
      Array.from({ length: dice.between(0, 4) }, (): SleepSample => ({
        end: at - dice.oneOf([dice.between(0, 55) * MINUTE, dice.between(0, 55 * MINUTE)]),
        stage: dice.oneOf(['inBed', 'asleep', 'core', 'deep', 'rem', 'awake']),
      })),
    );
  if (sleep.length === 0) return;
  const iso = (clock: number) => new Date(clock).toISOString();
  const samples = sleep.map(({ end, stage }) => ({ start: iso(end - 10 * MINUTE), end: iso(end), stage }));
  const { zone } = world;
  await life.happen(
    'sleep',
    ({ sleepReader }) => void (sleepReader.samples = samples),
    { sleep },
    () => sleep.map(({ end, stage }) => `${stage} to ${print(zone.reading(end)).slice(8, 19)}`).join(', '),
  );
}
