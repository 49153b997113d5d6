import { dependencies } from '../../../package.json';
import { sections, texts } from './licences.json';

const credits = sections.flatMap((section) => section.credits);
const textOf = (wanted) => texts[credits.find(({ name }) => name === wanted)?.textIndex];

test('every dependency has its licence, or `npm run make:licences` is due', () => {
  expect(Object.keys(dependencies).filter((name) => !textOf(name))).toEqual([]);
});

test('the models and the typeface come with their licences in full', () => {
  expect(textOf('BlazePose models')).toMatch(/^Apache License Version 2\.0.*END OF TERMS AND CONDITIONS$/s);
  expect(textOf('Inter')).toMatch(/The Inter Project Authors.*SIL OPEN FONT LICENSE.*DISCLAIMER/s);
});
