import type { Page } from 'playwright-core';

import type { Alarm } from '@/domain/alarms/alarm';
import { WEEKDAYS } from '@/domain/time/calendar';

import type { Phone } from '../../dev/browser/remoteControl';
import { answerOn } from '../harness/answerOn';
import type { openDevPhone } from '../harness/devPhone';

/** A Thursday evening. */
export const START = { now: '2027-01-14T22:42:00-05:00', zone: 'America/New_York' };

export const LONGEST_LABEL = 'Swimming with Mum before the 9am meeting';

export type DevPhone = Awaited<ReturnType<typeof openDevPhone>>;

export type Step = (devPhone: DevPhone) => unknown;

export const inOrder =
  (...steps: Step[]): Step =>
  async (devPhone) => {
    for (const step of steps) await step(devPhone);
  };

/** A call to `window.phone`. */
export const call =
  <Method extends keyof Phone>(method: Method, ...args: Parameters<Phone[Method]>): Step =>
  ({ phone }) =>
    Reflect.apply(phone[method], null, args);

export const tap = (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
  inOrder(({ page }) => page.getByRole(role, { name, exact: true }).last().click(), call('settle'));

export const typeLabel =
  (label: string): Step =>
  ({ page }) =>
    page.getByRole('textbox', { name: 'Label' }).fill(label);

export const typeNumber = (number: number) => inOrder(...[...String(number)].map((digit) => tap(digit)));

export const solve = inOrder(
  async (devPhone) => typeNumber(await answerOn(devPhone.page))(devPhone),
  tap('Submit'),
);

export const asAndroid = call('reset', { ...START, platform: 'android' });

export const pro = call('buy', 'lifetime');

export const wait = (seconds: number) => call('advanceBy', seconds * 1000);

/** Daily, with the widest time and the longest label, unless told otherwise. */
export const addAlarm = (fields?: Partial<Alarm>) =>
  call('addAlarm', { time: '10:00', label: LONGEST_LABEL, repeatDays: [...WEEKDAYS], ...fields });

export const ring = (fields?: Partial<Alarm>) => inOrder(addAlarm(fields), call('advanceToNextRing'));

export const startMission = tap(/^Start mission/);

/** Ends in a streak of twelve days, with no alarm set. */
export const history = (days: number) =>
  inOrder(call('loadSampleHistory', days), async ({ phone }) => {
    for (const { id } of (await phone.inspect()).alarms) await phone.deleteAlarm(id);
  });

export const relaunch = inOrder(call('forceQuit'), call('openApp'));

export const relaunchWith = (key: string, text: string) =>
  inOrder(
    call('forceQuit'),
    ({ page }) =>
      page.evaluate((entry) => localStorage.setItem(`daywon/disk/${entry.key}`, entry.text), { key, text }),
    call('openApp'),
  );

/** Takes back the console errors that a state causes on purpose. */
export const excuse =
  (expected: RegExp): Step =>
  ({ problems }) =>
    problems.push(...problems.splice(0).filter((problem) => !expected.test(problem)));
