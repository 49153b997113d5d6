import { filesUnder, moduleNames, textOf } from '../sources';
import { nativeFields, nativeSurface, sentEvents, typeScriptFields, typeScriptSurface } from './surface';

/** Where TypeScript describes the records that cross each bridge, and the fields that a platform has no use for. */
const RECORDS = {
  'app-lock': { file: 'src/services/appLock/lockFile.ts', names: ['lockFile'] },
  billing: {
    file: 'src/services/billing/storeAnswers.ts',
    names: ['storeProductSchema', 'storeOrderSchema', 'checkoutSchema'],
    // Google Play gives the client no expiry date.
    android: ['expiresAt'],
  },
  ring: {
    file: 'src/services/scheduler/AlarmScheduler.ts',
    names: [
      'SystemAlarm',
      'ArmedAlarm',
      'SetTime',
      'JournalEvent',
      'JournalEntry',
      'Readiness',
      'RingReport',
    ],
  },
  sleep: { file: 'modules/sleep/index.ts', names: ['HealthSample'] },
  widgets: {
    file: 'src/domain/widgets/format.ts',
    names: ['Card', 'Span', 'MorningSpan', 'DaySpan', 'Ring', 'WidgetFile'],
    // iOS rings early only with the app running, which then rewrites the file.
    ios: ['own'],
  },
};

const SIDES = moduleNames().flatMap((module) => [
  [module, 'ios', 'apple'],
  [module, 'android', 'android'],
]);

describe.each(SIDES)('%s on %s', (module, folder, platform) => {
  const sources = filesUnder(`modules/${module}/${folder}`, /\.(swift|kt)$/).map(textOf);
  const definition = sources.find((source) => source.includes('ModuleDefinition {'));
  const expected = typeScriptSurface(textOf(`modules/${module}/index.ts`));

  test('is the class that its config names', () => {
    const [name] = JSON.parse(textOf(`modules/${module}/expo-module.config.json`))[platform].modules;
    const found = [/^package (.+)/m, /class (\w+) ?: Module\b/].flatMap(
      (part) => part.exec(definition)?.[1] ?? [],
    );
    expect(found.join('.')).toBe(name);
  });

  test('has TypeScript’s name, events, functions and arguments', () => {
    expect(expected.functions).not.toEqual([]);
    expect(nativeSurface(definition)).toEqual(expected);
    expect(sentEvents(sources.join('\n'))).toEqual(expected.events);
  });

  test('names every field of TypeScript’s records', () => {
    const { file, names, [folder]: unused = [] } = RECORDS[module];
    const known = nativeFields(sources.join('\n'));
    expect(typeScriptFields(textOf(file), names).filter((field) => !known.has(field))).toEqual(unused);
  });
});

test('every Kotlin coroutine has its arrow, which ktlint would remove and Expo’s overloads need', () => {
  const openings = filesUnder('modules', /Module\.kt$/).flatMap(
    (file) => textOf(file).match(/Coroutine \{.*/g) ?? [],
  );
  expect(openings).not.toEqual([]);
  expect(openings.filter((line) => !line.includes('->'))).toEqual([]);
});
