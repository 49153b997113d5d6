import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderDaywon, shownAnswer } from '../../../../dev/renderDaywon';

const problem = () => screen.getByTestId('problem').children.join('');
const answer = () => screen.getByTestId('answer').children.join('');

async function startMath(difficulty = 'easy') {
  const app = await renderDaywon();
  await app.buyPro();
  await app.ring({ missionType: 'math', difficulty });
  await app.press(/^Start mission/);
  return app;
}

test('solved problems stay solved through a wrong answer and a re-fire', async () => {
  const { phone, press, solve, type } = await startMath();
  await solve();
  const missed = problem();
  await type(shownAnswer() + 1);
  await press('Submit');
  expect(screen.getByText('Problem 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText(/^Not quite/)).toBeOnTheScreen();
  expect(problem()).not.toBe(missed);

  await solve();
  const last = problem();
  await phone.swipeAway();
  await phone.advanceBy(60_000, 0);
  expect(phone.scheduler.sounding.level).toBe('full');
  expect(screen.getByText('Problem 3 of 3')).toBeOnTheScreen();
  expect(problem()).toBe(last);

  await solve();
  expect(screen.getByText('Morning won')).toBeOnTheScreen();
  expect(phone.inspect()).toMatchObject({
    sounding: false,
    mornings: [{ outcome: 'won' }],
    app: { streak: 1 },
  });
});

test.each([
  ['easy', 3],
  ['normal', 5],
  ['hard', 8],
])('%s math is won by typing %i answers worked out from the screen', async (difficulty, problems) => {
  const { solve } = await startMath(difficulty);
  await solve(problems);
  expect(screen.getByText('Morning won')).toBeOnTheScreen();
});

test('each key types its own digit', async () => {
  const { press, type } = await startMath();
  await type(1);
  for (const digit of '0123456789') {
    await type(digit);
    expect(answer()).toBe(`1${digit}`);
    await press('Backspace');
  }
});

test('backspace edits, empty actions do nothing, and input stops at a length that fits', async () => {
  const { press, type } = await startMath();
  const shown = problem();
  await type(123);
  await press('Backspace');
  expect(answer()).toBe('12');

  for (const key of ['Backspace', 'Backspace', 'Backspace', 'Submit']) await press(key);
  expect([answer(), problem()]).toEqual(['', shown]);

  await type('9'.repeat(20));
  expect(answer()).toBe('9999');
});

test('a double tap on a right answer counts once', async () => {
  const { phone, type } = await startMath();
  await type(shownAnswer());
  const submit = screen.getByRole('button', { name: 'Submit' });
  act(() => [submit, submit].forEach((key) => fireEvent.press(key)));
  await phone.settle();
  expect(screen.getByText('Problem 2 of 3')).toBeOnTheScreen();
  expect(phone.feedback.cues.filter((cue) => cue !== 'tick')).toEqual(['right']);
});

test('a right answer turns the sound down for 20 s, with a line that says so', async () => {
  const { phone, solve } = await startMath();
  await solve();
  expect(phone.scheduler.sounding.level).toBe('quiet');
  expect(screen.getByText(/^Sound is down/)).toBeOnTheScreen();
  await phone.advanceBy(20_000, 0);
  expect(phone.scheduler.sounding.level).toBe('full');
  expect(screen.queryByText(/^Sound is down/)).toBeNull();
});

test('progress survives a relaunch', async () => {
  const { phone, press, solve } = await startMath('hard');
  await solve(2);
  await phone.forceQuit();
  await phone.openApp();
  await press('Start mission, 8 problems · 2 done');
  expect(screen.getByText('Problem 3 of 8')).toBeOnTheScreen();
});
