import { screen } from '@testing-library/react-native';

import { choicesAtInstall } from '../../../dev/FakePermissions';
import { renderDaywon } from '../../../dev/renderDaywon';

test.each([
  ['allowed', () => true],
  ['refused', () => false],
  ['broken', () => Promise.reject(new Error('No prompt'))],
])(
  'each prompt follows its reason, and with all of them %s it ends on the empty Alarms',
  async (_, answer) => {
    const { phone, press } = await renderDaywon({ onboarded: false, permissions: choicesAtInstall('ios') });
    phone.permissions.onPrompt = answer;
    for (let panel = 0; panel < 3; panel++) await press('Next');
    expect(screen.getByText(/^Allow alarms and notifications/)).toBeOnTheScreen();
    expect(phone.permissions.prompted).toEqual([]);

    await press('Continue');
    expect(screen.getByText(/^Allow the camera/)).toBeOnTheScreen();
    expect(phone.permissions.prompted).toEqual(['alarms', 'notifications']);

    await press('Continue');
    expect(phone.permissions.prompted).toEqual(['alarms', 'notifications', 'camera']);
    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  },
);
