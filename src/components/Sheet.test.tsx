import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

function Asker() {
  const [open, setOpen] = useState(false);
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Screen sheet={open && <Sheet title="Sure?" onClose={() => setOpen(false)} />}>
        <Button title="Ask" onPress={() => setOpen(true)} />
      </Screen>
    </SafeAreaInsetsContext>
  );
}

test('a sheet takes the screen reader’s focus, and Android’s back button closes it and gives that back', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const focused = () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props;
  render(<Asker />);

  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));
  expect(focused().role).toBe('heading');
  expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();

  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('Sure?')).toBeNull();
  expect(focused().accessibilityLabel).toBe('Ask');
});
