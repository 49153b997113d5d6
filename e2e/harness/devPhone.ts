import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';

import { type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import sirv from 'sirv';

import type { Phone } from '../../dev/browser/remoteControl';

const SITE = 'dist/dev';
const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => BROWSERS.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  return found;
}

export const launchChromium = (args: string[] = []) =>
  chromium.launch({ executablePath: chromiumPath(), args });

export async function serve(folder: string) {
  if (!existsSync(folder)) throw new Error(`${folder} is missing. Run npm run build:dev first.`);
  const server = createServer(sirv(folder, { dev: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}

/** `window.phone`, called from Node. */
export const phoneIn = (page: Page): Phone =>
  new Proxy({} as Phone, {
    get:
      (_, method: keyof Phone) =>
      (...args: unknown[]) =>
        page.evaluate((call) => Reflect.apply(window.phone[call.method], null, call.args), { method, args }),
  });

interface Options extends BrowserContextOptions {
  chromiumArgs?: string[];
}

/** Opens the built dev phone, or the one already served at DEV_PHONE_URL. */
export async function openDevPhone({ chromiumArgs, ...options }: Options = {}) {
  const browser = await launchChromium(chromiumArgs);
  const url = process.env.DEV_PHONE_URL;
  const site = url ? { url, close: () => {} } : await serve(SITE);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    ...options,
  });

  /** Console errors, uncaught errors and requests to another origin. */
  const problems: string[] = [];
  context.on(
    'console',
    (message) => message.type() === 'error' && problems.push(`${message.text()} (${message.location().url})`),
  );
  context.on('weberror', (failure) => problems.push(failure.error().stack ?? failure.error().message));
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && origin !== new URL(site.url).origin)
      problems.push(`Requested ${request.url()}`);
  });
  // Metro would reload the page whenever a file is saved.
  if (url) await context.routeWebSocket(/.*/, () => {});

  const page = await context.newPage();
  await page.goto(site.url, { timeout: 0 });

  async function close() {
    await browser.close();
    site.close();
  }
  return { page, phone: phoneIn(page), problems, close };
}
