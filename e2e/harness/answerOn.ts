import type { Page } from 'playwright-core';

/** Works out the math problem from the text on screen. */
export async function answerOn(page: Page): Promise<number> {
  const text = await page
    .getByRole('heading')
    .filter({ hasText: /^\d+ [+−×] \d+/ })
    .innerText();
  const products = text.replace('− ', '+ -').split(' + ');
  return products.reduce(
    (sum, term) => sum + term.split(' × ').reduce((product, n) => product * Number(n), 1),
    0,
  );
}
