import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '@/services/billing/productIds';

import { renderDaywon } from '../../../dev/renderDaywon';

test('a permission is asked for or opened in the system’s settings, and is read again on return', async () => {
  const { phone, press } = await renderDaywon({
    permissions: { camera: 'denied', notifications: 'undetermined' },
  });
  phone.permissions.onOpenSettings = jest.fn();
  await press('Settings');
  await press('Notifications, Not asked');
  await press('Camera, You get math instead, Not allowed');
  expect(phone.permissions.prompted).toEqual(['notifications']);
  expect(phone.permissions.onOpenSettings.mock.calls).toEqual([['camera']]);
  expect(screen.getByLabelText('Health access, No sleep data in 8 hours, Requested')).toBeOnTheScreen();

  await phone.leaveApp();
  await phone.setPermission('camera', true);
  phone.sleepReader.samples = [{ start: '2027-01-11T09:00:00Z', end: '2027-01-11T10:00:00Z', stage: 'core' }];
  await phone.openApp();
  expect(screen.getByLabelText('Camera, Allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Health access, Sleep data is arriving, Requested')).toBeOnTheScreen();
});

test('a third rest day and a change that can’t be saved are refused with the reason', async () => {
  const { phone, press } = await renderDaywon();
  await press('Settings');
  for (const day of ['Saturday', 'Sunday', 'Monday']) await press(day, 'checkbox');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  expect(screen.getByText(/at most two rest days/)).toBeOnTheScreen();

  phone.storage.full = true;
  await press(/^Live activities/, 'switch');
  expect(screen.getByText(/couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('erasing says what is kept, keeps it, and ends on the empty Alarms', async () => {
  const { phone, press, buyPro } = await renderDaywon();
  await buyPro();
  await phone.addAlarm();
  await press('Settings');
  await press('Erase all data');
  expect(screen.getByText(/Pro purchase and this month’s emergency skip count are kept/)).toBeOnTheScreen();
  expect(phone.scheduler.nextRingAt).not.toBeNull();

  await press('Erase everything');
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  expect(phone.scheduler.nextRingAt).toBeNull();
  expect(phone.app.store.getState().entitlement.isPro).toBe(true);
});

describe('a subscription', () => {
  async function subscribed() {
    const app = await renderDaywon();
    await app.phone.act((actions) => actions.purchase(PRODUCT_IDS.monthly));
    await app.press('Settings');
    expect(screen.getByText('Monthly · renews Feb 10, 2027')).toBeOnTheScreen();
    return app;
  }

  test('cancelled in a sheet over the app shows its end at once', async () => {
    const { phone, press } = await subscribed();
    phone.billing.onManage = () => phone.billing.cancelRenewal();
    await press('Manage subscription');
    expect(screen.getByText('Monthly · ends Feb 10, 2027')).toBeOnTheScreen();
  });

  test.each([
    ['succeed', 'ends'],
    ['offline', 'renews'],
  ])('cancelled in another app, with the store set to %s, says "%s" on return', async (mode, word) => {
    const { phone, press } = await subscribed();
    await press('Manage subscription');
    await phone.leaveApp();
    phone.billing.cancelRenewal();
    phone.billing.mode = mode;
    await phone.openApp();
    expect(screen.getByText(`Monthly · ${word} Feb 10, 2027`)).toBeOnTheScreen();
  });
});
