import { PRODUCT_IDS } from '../productIds';
import { storeBilling } from './storeBilling';

const { monthly, lifetime } = PRODUCT_IDS;
const AWAY = new Error('The store is away.');
const MONTHLY = { productId: monthly, plan: 'monthly', expiresAt: null, renews: true };

const order = (fields = {}) => ({
  token: 't',
  productId: monthly,
  state: 'paid',
  finished: false,
  renews: true,
  ...fields,
});

/** A store that gives set answers. An `Error` is thrown instead. */
function open(script = {}) {
  const answers = {
    getProducts: [
      { id: lifetime, displayPrice: '$70', price: 70 },
      { id: monthly, displayPrice: '$5', price: 5, periodMonths: 1 },
    ],
    getOrders: [],
    purchase: null,
    sync: null,
    finish: null,
    ...script,
  };
  const finished = [];
  const call = (name) => async (argument) => {
    if (answers[name] instanceof Error) throw answers[name];
    if (name === 'finish') finished.push(argument);
    return JSON.stringify(answers[name]);
  };
  const billing = storeBilling(Object.fromEntries(Object.keys(answers).map((name) => [name, call(name)])));
  return { billing, finished };
}

it('lists the products that the store offers, shortest first', async () => {
  expect(await open().billing.getProducts()).toEqual([
    { id: monthly, plan: 'monthly', displayPrice: '$5', price: 5, periodMonths: 1 },
    { id: lifetime, plan: 'lifetime', displayPrice: '$70', price: 70, periodMonths: null },
  ]);
});

describe('a purchase', () => {
  const purchase = { status: 'purchased', orders: [order()] };

  it('is finished once, and comes back with everything held', async () => {
    const owned = order({ token: 'l', productId: lifetime, finished: true, renews: false });
    const { billing, finished } = open({ purchase, getOrders: [order(), owned] });
    expect((await billing.purchase(monthly)).purchases.map(({ plan }) => plan)).toEqual([
      'monthly',
      'lifetime',
    ]);
    expect(finished).toEqual(['t']);
  });

  it.each([
    ['the list lags behind', { purchase }],
    ['the list fails', { purchase, getOrders: AWAY }],
    ['finishing fails', { purchase, finish: AWAY }],
    ['it was already owned', { purchase: { ...purchase, orders: [] }, getOrders: [order()] }],
  ])('gives Pro even if %s', async (_, script) => {
    expect(await open(script).billing.purchase(monthly)).toEqual({
      status: 'purchased',
      purchases: [MONTHLY],
    });
  });

  it.each([
    ['cancelled', { status: 'cancelled', orders: [] }],
    ['refused', { status: 'purchased', orders: [] }],
    ['pending', { status: 'pending', orders: [] }],
    ['pending', { status: 'purchased', orders: [order({ state: 'pending' })] }],
    ['pending', { status: 'purchased', orders: [order({ state: 'unverified' })] }],
  ])('that is %s grants and finishes nothing', async (status, checkout) => {
    const { billing, finished } = open({ purchase: checkout });
    expect(await billing.purchase(monthly)).toEqual({ status });
    expect(finished).toEqual([]);
  });

  it('that went through unseen is finished on the next foreground', async () => {
    const others = [order({ token: 'p', state: 'pending' }), order({ token: 'x', productId: 'other' })];
    const { billing, finished } = open({ getOrders: [order(), ...others] });
    expect(await billing.completeUnfinished()).toBe(true);
    expect(finished).toEqual(['t']);
    expect(await open({ getOrders: others }).billing.completeUnfinished()).toBe(false);
  });
});

describe('the entitlement', () => {
  it('stands offline, and through billing grace', async () => {
    const { billing } = open({ getProducts: AWAY, getOrders: [order({ expiresAt: 0 })] });
    expect(await billing.getEntitlement()).toEqual([{ ...MONTHLY, expiresAt: '1970-01-01T00:00:00.000Z' }]);
  });

  it('ends when a store that can be reached holds nothing', async () => {
    expect(await open({ getOrders: [order({ state: 'ended' })] }).billing.getEntitlement()).toEqual([]);
  });

  it.each([
    ['a failed list', { getOrders: AWAY }],
    ['an empty cache while offline', { getProducts: AWAY }],
    ['a store that lists no products', { getProducts: [] }],
    ['a purchase that can’t be verified', { getOrders: [order({ state: 'unverified' })] }],
    ['a malformed answer', { getOrders: [{ productId: monthly }] }],
  ])('is never ended by %s', async (_, script) => {
    await expect(open(script).billing.getEntitlement()).rejects.toThrow();
  });

  it('is restored without signing in when the phone already knows of it', async () => {
    expect(await open({ sync: AWAY, getOrders: [order()] }).billing.restore()).toEqual([MONTHLY]);
    await expect(open({ sync: AWAY }).billing.restore()).rejects.toBe(AWAY);
  });
});
