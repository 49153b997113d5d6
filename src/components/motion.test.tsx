import { renderHook } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { useGlide } from './motion';

test('a glide runs only when it has somewhere to go', () => {
  const timing = jest.spyOn(Animated, 'timing');
  const targets = () => timing.mock.calls.map(([, { toValue }]) => toValue);
  const { rerender } = renderHook((to) => useGlide(to), { initialProps: 0 });
  expect(targets()).toEqual([]);
  rerender(1);
  rerender(0);
  renderHook(() => useGlide(5, { from: 0 }));
  expect(targets()).toEqual([1, 0, 5]);
});
