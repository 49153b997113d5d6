/** A slip that someone could really make, as one edit to the source. */
export interface Fault {
  name: string;
  file: string;
  /** Must occur exactly once in the file. */
  right: string;
  wrong: string;
  /** The kind of violation that it has to cause. */
  caughtAs: RegExp;
}

export const FAULTS: Fault[] = [
  {
    name: 'Ring: a dismissal buys 45 s',
    file: 'src/domain/mornings/timing.ts',
    right: 'REFIRE_DELAY = 30',
    wrong: 'REFIRE_DELAY = 45',
    caughtAs: /^Silence of over 30 s/,
  },
  {
    name: 'Ring: Android keeps no watchdog',
    file: 'dev/ring/core/androidPlan.ts',
    right: 'ring ? state.seen.now + REFIRE_DELAY : testAt',
    wrong: 'testAt',
    caughtAs: /^Silence of over 30 s/,
  },
  {
    name: 'Ring: iOS trusts AlarmKit to report every swipe',
    file: 'dev/ring/core/ios/plan.ts',
    right: '...chains(mornings,',
    wrong: '...chains(mornings.filter((morning) => !onAlarmKit(morning)),',
    caughtAs: /^Silence of over 30 s/,
  },
  {
    name: 'Ring: iOS arms no alarm at 15 minutes',
    file: 'dev/ring/core/ios/plan.ts',
    right: 'secondHalves(morning, loud, localNow)',
    wrong: '[]',
    caughtAs: /^Silence of over 30 s/,
  },
  {
    name: 'Ring: nothing ends an iOS re-fire at the deadline',
    file: 'dev/ring/core/ios/plan.ts',
    right: 'if (end + ALARM_KIT_RING <= clearUntil)',
    wrong: 'if (false)',
    caughtAs: /^Sound with no morning/,
  },
  {
    name: 'Ring: setting the clock moves a deadline',
    file: 'dev/ring/core/catchUp.ts',
    right: 'jump < JITTER ? byClock : elapsed',
    wrong: 'byClock',
    caughtAs: /^(Time left|Morning miscounted|Silence|Sound with no morning)/,
  },
  {
    name: 'Ring: setting the clock back repeats a morning',
    file: 'dev/ring/core/catchUp.ts',
    right: '  spend(draft, id);\n',
    wrong: '',
    caughtAs: /^Sound with no morning/,
  },
  {
    name: 'Ring: a time that daylight saving leaves out rings an hour early',
    file: 'src/domain/time/wallClock.ts',
    right: 'offsetAt(byLaterOffset) === after ? byLaterOffset : byEarlierOffset',
    wrong: 'byLaterOffset',
    caughtAs: /^(Next ring|Widget|Lock|Sound with no morning)/,
  },
  {
    name: 'Store: an edited alarm is not armed again',
    file: 'src/store/reconcile/systemAlarms.ts',
    right: 'isEqual(candidate.alarm, wanted)',
    wrong: 'candidate.alarm.id === wanted.id',
    caughtAs: /^(Ring missed|Silence|Sound with no morning|Morning miscounted)/,
  },
  {
    name: 'Store: Skip next never reaches the system',
    file: 'src/store/reconcile/systemAlarms.ts',
    right: 'alarm.skipDate ?? null',
    wrong: 'null',
    caughtAs: /^(Sound with no morning|Morning miscounted)/,
  },
  {
    name: 'Store: a journal that is read twice makes two mornings',
    file: 'src/domain/mornings/transitions.ts',
    right: 'if (state.mornings.some(({ id }) => id === rung.morningId)) return state;',
    wrong: '',
    caughtAs: /^Morning miscounted/,
  },
  {
    name: 'Store: a ring goes on after a crash that followed the win',
    file: 'src/store/reconcile/reconcile.ts',
    right: "if (outcome !== 'pending') await",
    wrong: "if (outcome === 'lost') await",
    caughtAs: /^Sound with no morning/,
  },
  {
    name: 'Store: a day’s last morning counts, not its first',
    file: 'src/domain/mornings/morning.ts',
    right: 'if (!byDate.has(morning.date)) ',
    wrong: '',
    caughtAs: /streak/i,
  },
  {
    name: 'Store: a change of rest days rewrites the past',
    file: 'src/domain/streaks/restDays.ts',
    right: 'restDays.findLast(({ from }) => from <= date)',
    wrong: 'restDays.at(-1)',
    caughtAs: /streak/i,
  },
  {
    name: 'Widget: it goes stale after a week',
    file: 'src/domain/widgets/widgetFile.ts',
    right: 'DAYS_COVERED = 9',
    wrong: 'DAYS_COVERED = 6',
    caughtAs: /^Widget wrong: it shows stale/,
  },
  {
    name: 'Widget: an unanswered ring leaves the streak standing',
    file: 'src/domain/widgets/daySpans.ts',
    right: "since.push({ date: today, outcome: 'lost' })",
    wrong: "since.push({ date: today, outcome: 'pending' })",
    caughtAs: /^Widget wrong/,
  },
  {
    name: 'Widget: an alarm with no permission is shown as next',
    file: 'src/store/selectors.ts',
    right: 'silentAlarmIds: readiness.canRing',
    wrong: 'silentAlarmIds: true',
    caughtAs: /^Widget wrong/,
  },
  {
    name: 'Pro: an outage is taken for an empty account',
    file: 'src/store/actions/billingActions.ts',
    right: 'billing.getEntitlement().catch(() => null)',
    wrong: 'billing.getEntitlement().catch(() => [])',
    caughtAs: /^Pro lost/,
  },
  {
    name: 'Pro: a skip cut short by a crash has to be paid for again',
    file: 'src/domain/pro/skips.ts',
    right: 'paidFor: morningIds',
    wrong: 'paidFor: []',
    caughtAs: /^(Skips left|Morning miscounted|Alarm wrong)/,
  },
  {
    name: 'Pro: a skip is charged for each joined morning',
    file: 'src/domain/pro/skips.ts',
    right: 'usedIn(skips, month) + 1',
    wrong: 'usedIn(skips, month) + morningIds.length',
    caughtAs: /^Skips left/,
  },
  {
    name: 'Pro: the set time rings again after an early win',
    file: 'dev/ring/core/step.ts',
    right: "if (result === 'lost' ||",
    wrong: "if (result !== 'skipped' ||",
    caughtAs: /^(Sound with no morning|Morning miscounted)/,
  },
  {
    name: 'Pro: the lock keeps to the set time after an early ring',
    file: 'src/domain/pro/bedtimeLock.ts',
    right: ' && !rung.has(morningId(alarm.id, setTime))',
    wrong: '',
    caughtAs: /^Lock (in force|outlives)/,
  },
];
