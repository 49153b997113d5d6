import { control, see, tap } from './harness/steps';
import { at, phone, withDevPhone, ZONE } from './harness/underTest';

withDevPhone();

/** Android grants an alarm clock its alarms at install. */
const PROMPTS = { ios: [/alarms/, /notifications/, /camera/], android: [/notifications/, /camera/] };

const everyWayToAnswer = (prompts: RegExp[]) =>
  prompts.reduce(
    (ways) => ways.flatMap((way) => ['Allow', 'Don’t allow'].map((next) => [...way, next])),
    [[]],
  );

describe.each(['ios', 'android'] as const)('as %s', (platform) => {
  const prompts = PROMPTS[platform];

  test.each(everyWayToAnswer(prompts).map((answers) => [answers]))(
    'a fresh install that answers %j reaches "No alarms yet"',
    async (answers) => {
      await phone.freshInstall({ now: at('22:00'), zone: ZONE, platform });
      for (let panel = 0; panel < 3; panel++) await tap('Next');
      await tap('Continue');
      for (const [index, prompt] of prompts.entries()) {
        if (prompt === prompts.at(-1)) await tap('Continue');
        await control('dialog', prompt).getByRole('button', { name: answers[index], exact: true }).click();
      }
      await see('No alarms yet');
    },
  );
});
