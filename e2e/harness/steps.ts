import type { Locator, Page } from 'playwright-core';

import type { Alarm } from '@/domain/alarms/alarm';
import { WEEKDAYS } from '@/domain/time/calendar';

import { answerOn } from './answerOn';
import { page, phone } from './underTest';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** A name given as text has to be the whole name. */
export const control = (role: Role, name: Name): Locator => page.getByRole(role, { name, exact: true });

export async function tap(name: Name, role: Role = 'button'): Promise<void> {
  await control(role, name).click();
  await phone.settle();
}

export const see = (text: Name) => page.getByText(text).filter({ visible: true }).first().waitFor();

export const outcomes = async () => (await phone.inspect()).mornings.map(({ outcome }) => outcome);

export const isSounding = async () => (await phone.inspect()).sounding;

export const addDaily = (fields: Partial<Alarm> = {}) =>
  phone.addAlarm({ time: '07:00', repeatDays: [...WEEKDAYS], ...fields });

/** Sets a daily 07:00 alarm, with ten push-ups unless told otherwise, and waits for it to ring. */
export async function ring(fields?: Partial<Alarm>): Promise<string> {
  const id = await addDaily(fields);
  await phone.advanceToNextRing();
  return id;
}

export const startMission = () => tap(/^Start mission/);

export const rightAnswer = () => answerOn(page);

export async function answer(number: number): Promise<void> {
  // The keys never move, so there is no need to wait for each to come to rest.
  for (const digit of String(number)) await control('button', digit).click({ force: true });
  await tap('Submit');
}

export async function solve(problems: number): Promise<void> {
  for (let solved = 0; solved < problems; solved++) await answer(await rightAnswer());
}
