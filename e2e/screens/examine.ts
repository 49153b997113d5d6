import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { layoutFaults, type Limits } from './layoutFaults';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** A longer page is shown by its first screens and its last. The checks still cover all of it. */
const MOST_SCREENS = 7;
const OVERLAP = 32;

export async function prepare(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  // tsx wraps named functions in this, and Playwright sends them to the page as text.
  await page.evaluate('window.__name = (named) => named');
}

export async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() => window.axe.run('.screen', { reporter: 'no-passes' }));
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${help}. ${html.slice(0, 90)}`),
  );
}

export const measure = (page: Page, limits: Limits): Promise<string[]> => page.evaluate(layoutFaults, limits);

/** One picture for each screenful of whatever scrolls in front. */
export async function shoot(page: Page): Promise<Buffer[]> {
  const scroller = await page.evaluateHandle(() => {
    const all = [...document.querySelectorAll('#app div')];
    for (const element of all)
      if (element.scrollLeft || element.scrollTop) element.scrollLeft = element.scrollTop = 0;
    const scrolling = all.findLast(
      (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
    );
    return scrolling ?? document.getElementById('app')!;
  });
  const { shown, hidden } = await scroller.evaluate(({ clientHeight, scrollHeight }) => ({
    shown: clientHeight,
    hidden: scrollHeight - clientHeight,
  }));
  const screens = Math.min(MOST_SCREENS, 1 + Math.ceil(hidden / (shown - OVERLAP)));
  const pictures = [];
  for (let screen = 1; screen <= screens; screen++) {
    const top = screen === screens ? hidden : (screen - 1) * (shown - OVERLAP);
    await scroller.evaluate((element, y) => void (element.scrollTop = y), top);
    await page.evaluate(
      () => new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted))),
    );
    pictures.push(await page.screenshot({ type: 'jpeg', quality: 90, caret: 'initial' }));
  }
  return pictures;
}
