import fc from 'fast-check';

import { FREE } from './entitlement';
import { offersFor, savingOf } from './offers';

const offers = (monthly, yearly) => [
  { plan: 'monthly', price: monthly, periodMonths: 1 },
  { plan: 'yearly', price: yearly, periodMonths: 12 },
  { plan: 'lifetime', price: 70, periodMonths: null },
];
const savings = (all) => all.map((offer) => savingOf(offer, all));

test.each([
  [3.99, 19.99, 58],
  [4.99, 29.99, 49],
  [5, 48, 20],
  [5, 60, null],
  [5, 70, null],
  [0, 10, null],
])('%d a month against %d a year saves %p percent', (monthly, yearly, saving) => {
  expect(savings(offers(monthly, yearly))).toEqual([null, saving, null]);
});

test('no saving is claimed when the store lists no monthly plan', () => {
  expect(savings(offers(5, 30).slice(1))).toEqual([null, null]);
});

test('the saving is what exact arithmetic in cents gives, rounded down', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 99_999 }), (month, year) => {
      const exact = Number((100n * BigInt(12 * month - year)) / BigInt(12 * month));
      expect(savings(offers(month / 100, year / 100))[1]).toBe(exact > 0 ? exact : null);
    }),
    { seed: 7 },
  );
});

test.each([
  [null, ['monthly', 'yearly', 'lifetime']],
  ['monthly', ['yearly', 'lifetime']],
  ['yearly', ['lifetime']],
  ['lifetime', []],
])('someone who holds %s is offered %j', (source, plans) => {
  expect(offersFor({ ...FREE, source }, offers(5, 30)).map(({ plan }) => plan)).toEqual(plans);
});
