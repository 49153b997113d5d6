import type { Page } from 'playwright-core';

import { workOut } from '../../dev/workOut';

/** Works out the math problem from the text on screen. */
export async function answerOn(page: Page): Promise<number> {
  const text = await page
    .getByRole('heading')
    .filter({ hasText: /^\d+ [+−×] \d+/ })
    .innerText();
  return workOut(text);
}
