import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '@/services/billing/productIds';

import { SLOW_STORE_DELAY } from '../../../dev/FakeBillingService';
import { renderDaywon } from '../../../dev/renderDaywon';
import { buy, phoneOn } from '../../../dev/sampleMorning';

async function openPaywall(mode = 'succeed') {
  const app = await renderDaywon();
  app.phone.billing.mode = mode;
  await app.press('Settings');
  await app.press('Get Daywon Pro');
  return app;
}

const button = (name) => screen.getByRole('button', { name });
const isPro = (phone) => phone.app.store.getState().entitlement.isPro;

test('an answer that buys nothing is explained and saves nothing, until a pending purchase clears', async () => {
  const { phone, press } = await openPaywall();
  expect(screen.getByRole('radio', { name: 'Yearly, $29.99, Renews every year, Save 49%' })).toBeChecked();
  expect(screen.getByText(/^Bedtime lock/)).toBeOnTheScreen();
  const { writes } = phone.storage;

  await press('Restore purchases');
  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  const replies = {
    cancel: /cancelled/,
    fail: /refused/,
    offline: /can’t be reached/,
    pending: /is pending/,
  };
  for (const [mode, reply] of Object.entries(replies)) {
    phone.billing.mode = mode;
    await press('Continue with Yearly');
    expect(screen.getByText(reply)).toBeOnTheScreen();
  }
  expect([isPro(phone), phone.storage.writes]).toEqual([false, writes]);

  phone.billing.approvePending();
  await phone.settle();
  expect(screen.getByText('Yearly · renews Jan 11, 2028')).toBeOnTheScreen();
});

test('an unreachable store can be tried again, and a slow one disables all but Close', async () => {
  const { phone, press } = await openPaywall('offline');
  phone.billing.mode = 'slow';
  await press('Try again');
  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  await phone.advanceBy(SLOW_STORE_DELAY);

  await press('Continue with Yearly');
  expect(button('Continue with Yearly')).toBeBusy();
  expect(button('Restore purchases')).toBeDisabled();
  await press('Close');
  await phone.advanceBy(SLOW_STORE_DELAY);
  expect(isPro(phone)).toBe(true);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('Restore brings a lifetime unlock back after a reinstall whose first launch was offline', async () => {
  const earlier = await phoneOn(10, 'ios');
  await buy(earlier, 'lifetime');
  const { phone, press } = await renderDaywon({ billing: { ...earlier.billing.save(), mode: 'offline' } });
  phone.billing.mode = 'succeed';
  await press('Settings');
  await press('Get Daywon Pro');
  expect(isPro(phone)).toBe(false);
  await press('Restore purchases');
  expect(isPro(phone)).toBe(true);
});

test('a subscriber who moves to lifetime is told to cancel, there and in Settings', async () => {
  const { phone, press } = await renderDaywon();
  phone.billing.onManage = jest.fn();
  await buy(phone, 'monthly');
  await press('Settings');
  await press('Change plan');
  await press('Continue with Lifetime');
  expect(screen.getByText(/subscription doesn’t end by itself/)).toBeOnTheScreen();
  await press('Manage subscription');
  await press(/^Your subscription still renews/);
  expect(phone.billing.onManage.mock.calls).toEqual([[PRODUCT_IDS.monthly], [PRODUCT_IDS.monthly]]);
});

test('a build without the bedtime lock never mentions it', async () => {
  const { press } = await renderDaywon({}, { appLock: { available: false, setLocks: async () => {} } });
  await press('Settings');
  expect(screen.queryByText(/Apps to lock|Screen time/)).toBeNull();
  await press('Get Daywon Pro');
  expect(screen.getByText(/^Phones often can’t supply sleep data/)).toBeOnTheScreen();
  expect(screen.queryByText(/bedtime lock/i)).toBeNull();
});

test.each([
  ['ios', 1],
  ['android', 0],
])(
  'on %s, Smart Wake’s need of an open app is shown %i times, before and after buying',
  async (platform, times) => {
    const { press } = await renderDaywon({ platform });
    await press('Add alarm');
    await press(/^Smart Wake/);
    expect(screen.queryAllByText(/must be unlocked with Daywon open/)).toHaveLength(times);
    await press(/^Continue with/);
    expect(screen.getByText('Ring early in light sleep')).toBeOnTheScreen();
    expect(screen.queryAllByText(/only while it is unlocked/)).toHaveLength(times);
  },
);
