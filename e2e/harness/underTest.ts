import { afterAll, afterEach, beforeAll, beforeEach, describe, expect } from '@jest/globals';
import type { Page } from 'playwright-core';

import type { Phone } from '../../dev/browser/remoteControl';
import { openDevPhone } from './devPhone';

export let page: Page;
export let phone: Phone;
/** A test that expects an error takes it out of here. Any left over fails it. */
export let problems: string[];

export const ZONE = 'America/New_York';

/** A time in New York in January 2027. The 11th is a Monday. */
export const at = (time: string, day = 11) => new Date(`2027-01-${day}T${time}-05:00`).toISOString();

/** Opens one page for all of a file's tests. */
export function withDevPhone(options?: Parameters<typeof openDevPhone>[0]): void {
  let close: (() => Promise<void>) | undefined;
  beforeAll(async () => {
    ({ page, phone, problems, close } = await openDevPhone({ reducedMotion: 'reduce', ...options }));
    page.setDefaultTimeout(15_000);
  });
  afterEach(() => expect(problems.splice(0)).toEqual([]));
  afterAll(() => close?.());
}

/** Each test starts on a new phone at 06:00 on that Monday. */
export function onBothPlatforms(tests: (platform: 'ios' | 'android') => void): void {
  describe.each(['ios', 'android'] as const)('as %s', (platform) => {
    beforeEach(() => phone.reset({ now: at('06:00'), zone: ZONE, platform }));
    tests(platform);
  });
}
