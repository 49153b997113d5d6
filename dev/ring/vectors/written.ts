import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/units';
import type { SystemAlarm } from '@/services/scheduler/AlarmScheduler';

import { sampleAlarm } from '../sampleAlarm';
import type { Move, Script } from './script';

/** A script with its answers, worked out from the rules and not from the code. Instants in them are UTC. */
export interface WrittenCase extends Script {
  journal: string[];
  /** The earliest set time still armed at the end. */
  next: string | null;
}

const arm = (fields?: Partial<SystemAlarm>): Move => ({
  event: { kind: 'schedule', alarm: sampleAlarm(fields) },
});
/** Monday 11 January 2027 in New York, which is five hours behind UTC. */
const monday = (time: string) => `2027-01-11T${time}-05:00`;
const start = monday('05:00');
const atSeven: Move = { wait: monday('07:00') };
const RANG = 'rang a@2027-01-11T07:00 01-11T12:00:00';
const TUESDAY = '01-12T12:00:00';

const smart = arm({ smartWakeMinutes: 45 });
const awakeAt = (time: string): Move => ({ wait: monday(time), sleep: [{ endedAgo: 0, stage: 'awake' }] });

const WEST = { zone: 'America/Los_Angeles' };
const EAST = { zone: 'Europe/London' };
const ALERTING = [{ alarmId: 'a' }];
const notifiedAt = (time: string) => [{ alarmId: 'a', delivered: monday(time) }];
const fivePast: Move = { wait: monday('07:05'), unattended: true };

const CHANGES: [name: string, change: Move, next: string][] = [
  ['a zone further west', WEST, '01-12T15:00:00'],
  ['a zone further east', EAST, '01-12T07:00:00'],
  ['a clock set back', { setClock: -HOUR }, TUESDAY],
  ['a clock set on', { setClock: 2 * HOUR }, TUESDAY],
];

const WITNESS_CASES: WrittenCase[] = [
  ...CHANGES.flatMap(([name, change, next]) =>
    Object.entries({ 'an alerting alarm': ALERTING, 'a notification': notifiedAt('07:04') }).map(
      ([trace, traces]) => ({
        name: `${trace} keeps an unseen morning through ${name}`,
        start,
        moves: [arm(), { ...fivePast, ...change, traces }, { wait: MINUTE, settle: 'won' as const }],
        journal: [RANG, 'won a@2027-01-11T07:00 after 360 s'],
        next,
      }),
    ),
  ),
  {
    name: 'a traveller with no trace of a ring keeps the set time',
    start,
    moves: [arm(), { ...fivePast, ...WEST, traces: [] }],
    journal: [],
    next: '01-11T15:00:00',
  },
  {
    name: 'neither an older notification nor another alarm proves a ring',
    start,
    moves: [arm(), { ...fivePast, ...WEST, traces: [...notifiedAt('06:59'), { alarmId: 'b' }] }],
    journal: [],
    next: '01-11T15:00:00',
  },
  {
    name: 'a trace proves nothing across a restart',
    start,
    moves: [arm(), { ...fivePast, ...WEST, reboot: true, traces: ALERTING }],
    journal: [],
    next: '01-11T15:00:00',
  },
  {
    name: 'a ring that either clock accounts for gets the later deadline',
    start,
    moves: [arm(), { ...fivePast, setClock: -3 * MINUTE, traces: ALERTING }, { settle: 'won' }],
    journal: [RANG, 'won a@2027-01-11T07:00 after 120 s'],
    next: TUESDAY,
  },
  {
    name: 'a notification from the future shows that the date went back after the ring',
    start,
    moves: [arm(), { ...fivePast, setClock: -DAY, traces: notifiedAt('07:04'), settle: 'won' }],
    journal: [RANG, 'won a@2027-01-11T07:00 after 300 s'],
    next: TUESDAY,
  },
  {
    name: 'a day that the date line repeats does not use up the next one',
    start: '2027-01-11T12:00+14:00',
    zone: 'Pacific/Kiritimati',
    moves: [
      arm(),
      {
        wait: '2027-01-11T07:05-10:00',
        zone: 'Pacific/Honolulu',
        unattended: true,
        traces: [...ALERTING, { alarmId: 'a', delivered: 0 }],
      },
    ],
    journal: [],
    next: '01-12T17:00:00',
  },
  {
    name: 'a set time that the zone jumped over after a proven ring is not a lost morning',
    start: monday('00:00'),
    moves: [arm(), arm({ id: 'b', time: '08:00' }), { ...fivePast, ...EAST, traces: ALERTING }],
    journal: [RANG, 'clockChange b 2027-01-11'],
    next: '01-12T07:00:00',
  },
];

export const WRITTEN_CASES: WrittenCase[] = [
  ...WITNESS_CASES,
  {
    name: 'a morning begins at the deadline of another, as the app’s own ring stops',
    start,
    moves: [
      arm(),
      arm({ id: 'b', time: '07:30' }),
      atSeven,
      { wait: monday('07:29:50'), conditions: { audible: true } },
      { wait: monday('07:30'), conditions: { audible: false } },
    ],
    journal: [RANG, 'lost a@2027-01-11T07:00 after 1800 s', 'rang b@2027-01-11T07:30 01-11T12:30:00'],
    next: TUESDAY,
  },
  {
    name: 'a one-off rings once through ticks just after its set time',
    start,
    moves: [
      arm({ date: '2027-01-11' }),
      { wait: monday('07:00:00.004') },
      { wait: SECOND },
      { wait: 24 * SECOND },
    ],
    journal: [RANG],
    next: null,
  },
  {
    name: 'a morning is won with a millisecond to spare',
    start,
    moves: [arm(), atSeven, { wait: 30 * MINUTE - 1, settle: 'won' }],
    journal: [RANG, 'won a@2027-01-11T07:00 after 1799.999 s'],
    next: TUESDAY,
  },
  {
    name: 'a result at the deadline is too late',
    start,
    moves: [arm(), atSeven, { wait: 30 * MINUTE, settle: 'won' }],
    journal: [RANG, 'lost a@2027-01-11T07:00 after 1800 s'],
    next: TUESDAY,
  },
  {
    name: 'repeated deliveries and results count once',
    start,
    moves: [
      arm(),
      atSeven,
      {},
      arm(),
      { wait: MINUTE, settle: 'skipped' },
      { event: { kind: 'result', morningId: 'a@2027-01-11T07:00', result: 'won' } },
    ],
    journal: [RANG, 'skipped a@2027-01-11T07:00 after 60 s'],
    next: TUESDAY,
  },
  {
    name: 'joined mornings keep their own deadlines',
    start,
    moves: [
      arm(),
      arm({ id: 'b', time: '07:05' }),
      atSeven,
      { wait: 5 * MINUTE },
      { wait: monday('07:31') },
      { settle: 'won' },
    ],
    journal: [
      RANG,
      'rang b@2027-01-11T07:05 01-11T12:05:00',
      'lost a@2027-01-11T07:00 after 1800 s',
      'won b@2027-01-11T07:05 after 1560 s',
    ],
    next: TUESDAY,
  },
  {
    name: 'cancelling an alarm leaves its morning pending',
    start,
    moves: [
      arm(),
      atSeven,
      { event: { kind: 'cancel', alarmId: 'a' } },
      { wait: SECOND, event: { kind: 'dismissed' } },
    ],
    journal: [RANG, 'dismissed a@2027-01-11T07:00'],
    next: null,
  },
  {
    name: 'moving the clock neither ends a morning nor lengthens it',
    start,
    moves: [
      arm(),
      atSeven,
      { setClock: 2 * HOUR },
      { wait: 10 * MINUTE, setClock: -5 * HOUR },
      { wait: 5 * MINUTE, settle: 'won' },
    ],
    journal: [RANG, 'won a@2027-01-11T07:00 after 900 s'],
    next: TUESDAY,
  },
  {
    name: 'a morning runs on across a reboot',
    start,
    moves: [arm(), atSeven, { wait: 4 * MINUTE, reboot: true }, { wait: MINUTE, settle: 'won' }],
    journal: [RANG, 'won a@2027-01-11T07:00 after 300 s'],
    next: TUESDAY,
  },
  {
    name: 'a set time that the clock jumps over rings at once',
    start,
    moves: [arm(), { setClock: monday('09:59:59') }],
    journal: ['rang a@2027-01-11T07:00 01-11T14:59:59'],
    next: TUESDAY,
  },
  {
    name: 'a set time three hours past after a jump could not ring',
    start,
    moves: [arm(), { setClock: monday('10:00') }],
    journal: ['clockChange a 2027-01-11'],
    next: TUESDAY,
  },
  {
    name: 'setting the clock back repeats nothing, even if the alarm is armed afresh',
    start,
    moves: [
      arm(),
      atSeven,
      { settle: 'won' },
      { setClock: monday('06:00') },
      { event: { kind: 'cancel', alarmId: 'a' } },
      arm(),
      atSeven,
    ],
    journal: [RANG, 'won a@2027-01-11T07:00 after 0 s'],
    next: TUESDAY,
  },
  {
    name: 'a clock set ahead and back again still rings today',
    start,
    moves: [arm(), { setClock: 12 * HOUR }, { setClock: -12 * HOUR }, atSeven],
    journal: ['clockChange a 2027-01-11', RANG],
    next: TUESDAY,
  },
  {
    name: 'flying east over the set time rings at once',
    start: monday('06:00'),
    moves: [arm(), { zone: 'America/Sao_Paulo' }],
    journal: ['rang a@2027-01-11T07:00 01-11T11:00:00'],
    next: '01-12T10:00:00',
  },
  {
    name: 'crossing the date line jumps over two set times, and the later one rings',
    start: '2027-01-11T06:50-11:00',
    zone: 'Pacific/Pago_Pago',
    moves: [arm(), { zone: 'Pacific/Kiritimati' }],
    journal: ['clockChange a 2027-01-11', 'rang a@2027-01-12T07:00 01-11T17:50:00'],
    next: '01-12T17:00:00',
  },
  {
    name: 'flying west after a win does not ring again',
    start,
    moves: [arm(), atSeven, { settle: 'won' }, { zone: 'America/Los_Angeles' }, { wait: 4 * HOUR }],
    journal: [RANG, 'won a@2027-01-11T07:00 after 0 s'],
    next: '01-12T15:00:00',
  },
  {
    name: 'flying west brings back a set time that never rang',
    start: monday('08:00'),
    moves: [arm(), { zone: 'America/Los_Angeles' }],
    journal: [],
    next: '01-11T15:00:00',
  },
  {
    name: 'a phone that is switched on within 30 minutes rings',
    start,
    moves: [arm(), { wait: monday('07:29'), reboot: true }],
    journal: ['rang a@2027-01-11T07:00 01-11T12:29:00'],
    next: TUESDAY,
  },
  {
    name: 'a phone that is switched on later could not ring',
    start,
    moves: [arm(), { wait: monday('07:30'), reboot: true }],
    journal: ['phoneOff a 2027-01-11'],
    next: TUESDAY,
  },
  {
    name: 'a force-stopped app could not ring',
    start,
    moves: [arm(), { wait: monday('12:00') }],
    journal: ['stopped a 2027-01-11'],
    next: TUESDAY,
  },
  {
    name: 'a permission revoked overnight makes no morning',
    start,
    moves: [arm(), { wait: monday('09:00'), permitted: false, unattended: true }],
    journal: ['permission a 2027-01-11'],
    next: TUESDAY,
  },
  {
    name: 'rings that no code saw are taken to have started on time',
    start,
    moves: [arm(), { wait: '2027-01-12T07:10-05:00', unattended: true }, { settle: 'won' }],
    journal: [
      RANG,
      'lost a@2027-01-11T07:00 after 1800 s',
      'rang a@2027-01-12T07:00 01-12T12:00:00',
      'won a@2027-01-12T07:00 after 600 s',
    ],
    next: '01-13T12:00:00',
  },
  {
    name: 'a skipped date is silent',
    start,
    moves: [arm({ skipDate: '2027-01-11' }), atSeven],
    journal: [],
    next: TUESDAY,
  },
  {
    name: 'a missing 02:30 rings at 03:30',
    start: '2027-03-13T22:00-05:00',
    moves: [arm({ time: '02:30' }), { wait: '2027-03-14T07:29:59Z' }, { wait: SECOND }],
    journal: ['rang a@2027-03-14T02:30 03-14T07:30:00'],
    next: '03-15T06:30:00',
  },
  {
    name: 'a repeated 01:30 rings the first time only',
    start: '2027-11-06T23:00-04:00',
    moves: [
      arm({ time: '01:30' }),
      { wait: '2027-11-07T05:30Z' },
      { wait: 2 * MINUTE, settle: 'won' },
      { wait: '2027-11-07T06:30Z' },
    ],
    journal: ['rang a@2027-11-07T01:30 11-07T05:30:00', 'won a@2027-11-07T01:30 after 120 s'],
    next: '11-08T06:30:00',
  },
  {
    name: 'an early win stands the set time down',
    start,
    moves: [smart, awakeAt('06:40'), { wait: MINUTE, settle: 'won' }, awakeAt('06:50'), atSeven],
    journal: ['rang a@2027-01-11T07:00 01-11T11:40:00', 'won a@2027-01-11T07:00 after 60 s'],
    next: TUESDAY,
  },
  {
    name: 'the set time adds nothing to an early ring that is still pending',
    start,
    moves: [smart, awakeAt('06:40'), atSeven, { wait: HOUR }],
    journal: ['rang a@2027-01-11T07:00 01-11T11:40:00', 'lost a@2027-01-11T07:00 after 1800 s'],
    next: TUESDAY,
  },
  {
    name: 'a set time that added nothing to a lost early ring is still armed when the clock goes back',
    start,
    moves: [smart, awakeAt('06:40'), atSeven, { wait: HOUR }, { setClock: monday('06:59') }, atSeven],
    journal: [
      'rang a@2027-01-11T07:00 01-11T11:40:00',
      'lost a@2027-01-11T07:00 after 1800 s',
      'rang a@2027-01-11T07:00#2 01-11T12:00:00',
    ],
    next: TUESDAY,
  },
  {
    name: 'a one-off whose early ring was lost rings again as a second morning',
    start,
    moves: [arm({ date: '2027-01-11', smartWakeMinutes: 45 }), awakeAt('06:20'), awakeAt('06:55'), atSeven],
    journal: [
      'rang a@2027-01-11T07:00 01-11T11:20:00',
      'lost a@2027-01-11T07:00 after 1800 s',
      'rang a@2027-01-11T07:00#2 01-11T12:00:00',
    ],
    next: null,
  },
  {
    name: 'only the latest sample counts, in bed aside, and only inside the window',
    start,
    moves: [
      smart,
      awakeAt('06:14'),
      { wait: monday('06:20'), sleep: [{ endedAgo: 6 * MINUTE, stage: 'awake' }] },
      {
        wait: MINUTE,
        sleep: [
          { endedAgo: 0, stage: 'rem' },
          { endedAgo: MINUTE, stage: 'core' },
        ],
      },
      {
        wait: MINUTE,
        sleep: [
          { endedAgo: SECOND, stage: 'core' },
          { endedAgo: 0, stage: 'inBed' },
        ],
      },
    ],
    journal: ['rang a@2027-01-11T07:00 01-11T11:22:00'],
    next: '01-11T12:00:00',
  },
  {
    name: 'a test alarm leaves no trace',
    start,
    moves: [
      { event: { kind: 'startTest', alarm: sampleAlarm() } },
      { wait: 10 * SECOND },
      { event: { kind: 'dismissed' } },
      { wait: HOUR },
    ],
    journal: [],
    next: null,
  },
  {
    name: 'after an unreadable state file, an alarm that is just past still rings',
    start: monday('07:02'),
    recovering: true,
    moves: [arm(), arm({ id: 'b', time: '06:30' })],
    journal: ['rang a@2027-01-11T07:00 01-11T12:02:00'],
    next: '01-12T11:30:00',
  },
  {
    name: 'erasing forgets a ring in progress',
    start,
    moves: [arm(), atSeven, { event: { kind: 'cancelAll' } }, { wait: HOUR }],
    journal: [],
    next: null,
  },
];
