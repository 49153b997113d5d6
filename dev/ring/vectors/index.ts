import { nextOccurrence } from '@/domain/alarms/occurrence';
import { WEEKDAYS } from '@/domain/time/calendar';

import { offsetsOf } from '../../system/zones';
import { planAndroid } from '../core/androidPlan';
import { type Alert, keyOf } from '../core/ios/alert';
import { appRing, planIos } from '../core/ios/plan';
import { nextRefire, type Refire } from '../core/ios/refire';
import { reportOf } from '../core/ring';
import { sampleAlarm } from '../sampleAlarm';
import { DATES, generatedScripts, ZONES } from './generated';
import { play, type Script } from './script';
import { WRITTEN_CASES } from './written';

const GENERATED = 2000;

/** A step can plan a hundred alerts, so they are compared by count and by the FNV-1a hash of their keys. */
function digest(alerts: Alert[]): string {
  const text = alerts.map(keyOf).join('\n');
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return `${alerts.length}:${hash >>> 0}`;
}

function sequenceOf(script: Script) {
  const steps = play(script);
  let refire: Refire | null = null;
  return {
    name: script.name,
    recovering: script.recovering ?? false,
    steps: steps.map(({ moment: { offsetAt, ...moment }, event, conditions, evidence, state }) => {
      const { pending, test } = reportOf(state);
      refire = nextRefire({ ...state, refire }, event, conditions);
      const plan = planIos({ ...state, refire }, conditions, offsetAt);
      const ios = {
        ...plan,
        alarms: digest(plan.alarms),
        notifications: digest(plan.notifications),
        due: digest(plan.due),
        refire,
        appRing: appRing(state),
      };
      const report = { pending, test, sequence: state.sequence };
      return {
        moment,
        event,
        conditions,
        evidence,
        expect: { report, plan: planAndroid(state, conditions), ios },
      };
    }),
    state: steps.at(-1)?.state,
  };
}

const occurrences = () =>
  ZONES.flatMap((zone) =>
    DATES.flatMap((date) =>
      WEEKDAYS.flatMap((day) =>
        ['00:10', '01:45', '02:15', '23:50'].map((time) => {
          const alarm = sampleAlarm({ time, repeatDays: [day] });
          const after = Date.parse(`${date}T12:00Z`);
          return { zone, alarm, after, next: nextOccurrence(alarm, after, offsetsOf(zone)) };
        }),
      ),
    ),
  );

/** The TypeScript core's answers, which the Swift and Kotlin cores have to match. `expect.plan` is Android's. */
export const ringVectors = () => ({
  occurrences: occurrences(),
  sequences: [...WRITTEN_CASES, ...generatedScripts(GENERATED)].map(sequenceOf),
});
