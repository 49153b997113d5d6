import { render, screen } from '@testing-library/react-native';

import { DisplayContext } from './display';
import { Pinned } from './Pinned';
import { Text } from './Text';

test('reading text doubles, pinned text grows less, and display type stays', () => {
  render(
    <DisplayContext value={{ fontScale: 3, reduceMotion: false }}>
      <Text size={15}>Reading</Text>
      <Pinned>
        <Text size={15}>Pinned</Text>
      </Pinned>
      <Text preset="time">6:30</Text>
    </DisplayContext>,
  );
  expect(screen.getByText('Reading')).toHaveStyle({ fontSize: 30 });
  expect(screen.getByText('Pinned')).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText('6:30')).toHaveStyle({ fontSize: 40 });
});

test('among words, only the figures are tabular', () => {
  const tabular = { fontVariant: ['tabular-nums'] };
  render(<Text tabular>28:41 left to keep your 12-day streak</Text>);
  expect(screen.getByText('28:41')).toHaveStyle(tabular);
  expect(screen.getByText('28:41 left to keep your 12-day streak')).not.toHaveStyle(tabular);
});
