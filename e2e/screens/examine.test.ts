import { launchChromium } from '../harness/devPhone';
import { axeFaults, measure, prepare, shoot } from './examine';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 320, height: 568 } });
});
afterAll(() => browser.close());

async function show(html: string) {
  await page.setContent(
    `<main id="app" class="screen" style="position:fixed;inset:0;overflow:hidden;font:16px sans-serif">${html}</main>`,
  );
}

const button = (style: string) => `<div role="button" style="width:44px;height:44px;${style}">Go</div>`;
const scrolling = (height: number) =>
  `<div style="height:${height}px;overflow-y:auto"><p style="height:900px">Top</p>${button('')}</div>`;

test.each([
  [[], scrolling(400)],
  [['is clipped'], '<p style="width:30px;overflow:hidden">Meditation</p>'],
  [['is clipped'], '<p style="height:6px;background:red">Meditation</p>'],
  [['breaks in the middle'], '<p style="width:40px;overflow-wrap:anywhere">Meditation</p>'],
  [['overlaps'], '<div>One</div><div style="margin-top:-16px">Two</div>'],
  [['only 9 pt'], '<p style="font-size:9px">Small print</p>'],
  [['left to scroll in'], scrolling(100)],
  [['only 39.0 × 44.0'], button('width:39px')],
  [['is cut off'], button('width:400px')],
  [['can’t be reached'], `${button('')}<div style="position:absolute;inset:0"></div>`],
])('the layout check finds %j', async (expected, html) => {
  await show(html);
  expect(await measure(page, { smallestTarget: 44, smallestText: 11 })).toEqual(
    expected.map((words) => expect.stringContaining(words)),
  );
});

test('axe finds a button with no name', async () => {
  await show('<button></button>');
  await prepare(page);
  expect(await axeFaults(page)).toEqual([expect.stringContaining('button-name')]);
});

test('a page that scrolls is shot to its end', async () => {
  await show(scrolling(400));
  expect(await shoot(page)).toHaveLength(3);
});
