import { describeDays } from './words';

test.each([
  [[5, 4, 3, 2, 1], 0, 'Weekdays'],
  [[1, 2, 3, 4, 5, 6], 0, 'Mon to Sat'],
  [[1, 2], 0, 'Mon, Tue'],
  [[1, 2, 3, 5], 0, 'Mon, Tue, Wed, Fri'],
  [[0, 5, 6], 0, 'Sun, Fri, Sat'],
  [[0, 5, 6], 1, 'Fri to Sun'],
])('the days %j, in a week that starts on day %i, read "%s"', (repeatDays, firstWeekday, words) => {
  expect(describeDays({ repeatDays, date: null }, { tag: 'en-US', hour12: true, firstWeekday })).toBe(words);
});
