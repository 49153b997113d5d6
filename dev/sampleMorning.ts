import type { Alarm } from '@/domain/alarms/alarm';
import { WEEKDAYS } from '@/domain/time/calendar';
import type { Device } from '@/services/device/Device';
import { PRODUCT_IDS } from '@/services/billing/productIds';
import type { Plan } from '@/domain/pro/entitlement';

import { FakePhone } from './FakePhone';

// The setting of the store's tests: New York in January 2027, where the 11th is a Monday.

export const PLATFORMS = ['ios', 'android'] as const;
export const DAILY: Partial<Alarm> = { time: '07:00', repeatDays: [...WEEKDAYS] };
export const ON_WEEKDAYS: Partial<Alarm> = { time: '07:00', repeatDays: [1, 2, 3, 4, 5] };

/** A wall-clock time on a day counted from 1 January, so that 32 is 1 February. */
export function jan(day: number, time: string): string {
  return new Date(Date.parse(`2027-01-01T${time}-05:00`) + (day - 1) * 86_400_000).toISOString();
}

/** A phone with the app open, at 05:00. */
export async function phoneOn(day: number, platform: Device['platform']): Promise<FakePhone> {
  const phone = new FakePhone({ now: jan(day, '05:00'), zone: 'America/New_York', platform });
  await phone.openApp();
  return phone;
}

export const buy = (phone: FakePhone, plan: Plan) => phone.act((app) => app.purchase(PRODUCT_IDS[plan]));

export async function winAt(phone: FakePhone, instant: string): Promise<void> {
  await phone.advanceTo(instant);
  await phone.act((app) => app.finishMission());
}

export async function winDays(phone: FakePhone, first: number, last: number): Promise<void> {
  for (let day = first; day <= last; day++) await winAt(phone, jan(day, '07:02'));
}

export async function relaunch(phone: FakePhone): Promise<void> {
  await phone.forceQuit();
  await phone.openApp();
}

export const outcomes = (phone: FakePhone) => phone.inspect().mornings.map(({ outcome }) => outcome);
