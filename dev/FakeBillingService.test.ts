import { DAY } from '@/domain/time/units';
import { PRODUCT_IDS } from '@/services/billing/productIds';

import { FakeBillingService } from './FakeBillingService';

let now;
let store;
const clock = { now: () => now };
const plansOn = (day) => {
  now = day * DAY;
  return new FakeBillingService(clock, JSON.parse(JSON.stringify(store.save())))
    .held()
    .map(({ plan }) => plan);
};

beforeEach(() => {
  now = 0;
  store = new FakeBillingService(clock);
});

it('renews a subscription until it is cancelled, and then to the end of its period', () => {
  store.own('monthly');
  expect(plansOn(45)).toEqual(['monthly']);
  store.cancelRenewal();
  expect([plansOn(59), plansOn(60)]).toEqual([['monthly'], []]);
});

it('replaces one subscription with the other, but neither with lifetime', async () => {
  for (const id of Object.values(PRODUCT_IDS)) await store.purchase(id);
  expect(plansOn(1)).toEqual(['yearly', 'lifetime']);
});

it.each([
  [true, ['lifetime']],
  [false, []],
])('keeps a late payment past three days only if the app completes it (%s)', async (completes, kept) => {
  store.mode = 'pending';
  await store.purchase(PRODUCT_IDS.lifetime);
  expect(plansOn(1)).toEqual([]);
  store.approvePending();
  if (completes) await store.completeUnfinished();
  expect(plansOn(4)).toEqual(kept);
});
