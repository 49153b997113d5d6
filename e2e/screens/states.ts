import type { Alarm } from '@/domain/alarms/alarm';

import { TEN_YEARS } from '../../dev/system/sampleHistory';
import {
  addAlarm,
  asAndroid,
  call,
  excuse,
  history,
  inOrder,
  LONGEST_LABEL,
  pro,
  relaunch,
  relaunchWith,
  ring,
  solve,
  START,
  startMission,
  type Step,
  tap,
  typeLabel,
  typeNumber,
  wait,
} from './steps';

/** A name, words on the screen that prove the state was reached, and the steps to it from a new phone. */
export type State = [name: string, proof: string | RegExp, ...steps: Step[]];

const install = call('freshInstall', START);
const next = tap('Next');
const fullDisk = call('setStorage', { full: true });
const failedRead = inOrder(call('setStorage', { failReads: true }), relaunch);
const slowLaunch = inOrder(call('setStorage', { delayMs: 1000 }), relaunch);
const lapse = inOrder(call('refund'), relaunch);
const twentyAlarms = Array.from({ length: 20 }, (_, index) =>
  addAlarm({
    time: `${String(index + 4).padStart(2, '0')}:45`,
    label: index % 3 ? '' : LONGEST_LABEL,
    repeatDays: index % 2 ? [1, 2, 4, 5, 6] : [1, 2, 3, 4, 5],
    enabled: index % 4 !== 3,
  }),
);
const more = tap(/^More for/);
const newAlarm = tap('Add alarm');
const edit = tap(/^10:00 AM,/);
const save = tap('Save');
const lockApps = inOrder(tap(/^Bedtime lock/, 'switch'), tap('Scrollo', 'switch'), tap('Done'));
const mission = (missionType: Alarm['missionType']) => inOrder(pro, ring({ missionType }), startMission);
const photo = (result: number | 'dark' | 'error' | 'hang') =>
  inOrder(call('scriptSky', result), tap('Take photo'));
const skipADay = inOrder(call('emergencySkip'), tap('Continue'), call('advanceToNextRing'));
const win = inOrder(startMission, call('doReps', 10));
const testAlarm = inOrder(addAlarm(), tap('Test alarm'));
const crash = inOrder(
  call('setDevice', { locale: { tag: 'no such language', hour12: true, firstWeekday: 0 } }),
  excuse(/RangeError/),
);
const inGerman = call('setDevice', { locale: { tag: 'de-DE', hour12: false, firstWeekday: 1 } });
const cameraUnasked = inOrder(
  install,
  call('setPermission', 'alarms', true),
  relaunchWith(
    'preferences',
    '{"version":1,"data":{"onboarded":true,"restDays":[],"liveActivities":true,"appSelectionToken":null}}',
  ),
);
const stats = tap('Stats');
const month = inOrder(stats, tap('Month', 'radio'));
const settings = tap('Settings');
const paywall = inOrder(settings, tap('Get Daywon Pro'));
const purchase = (mode: 'cancel' | 'fail' | 'pending' | 'slow') =>
  inOrder(paywall, call('setStoreMode', mode), tap(/^Continue with/));
const changePlan = inOrder(call('buy', 'monthly'), settings, tap('Change plan'));

// prettier-ignore
export const STATES: Record<string, State[]> = {
  onboarding: [
    ['no-snooze', 'No snooze', install],
    ['move', 'Move to turn', install, next],
    ['win', 'Win every morning', install, next, next],
    ['alarms', 'Let Daywon wake you', install, tap('Skip')],
    ['camera', 'count your reps', install, tap('Skip'), tap('Continue'), tap('Allow'), tap('Allow')],
  ],
  alarms: [
    ['empty', 'No alarms yet'],
    ['typical', 'Ready to ring', history(30), addAlarm(), addAlarm({ time: '05:15', label: '', repeatDays: [], enabled: false })],
    ['german', '10:00', inGerman, addAlarm({ repeatDays: [1, 3, 4] })],
    ['all-off', 'alarms are off', addAlarm({ enabled: false })],
    ['twenty', '11:45', ...twentyAlarms],
    ['test-armed', 'Cancel test', testAlarm],
    ['options', 'Skip next', addAlarm(), more],
    ['delete', 'Delete this alarm?', addAlarm(), more, tap('Delete')],
    ['skipping', 'Skipping', addAlarm(), more, tap(/^Skip next/)],
    ['skip-ends-streak', 'Skip anyway', history(30), addAlarm(), more, tap(/^Skip next/)],
    ['streak-at-risk', 'No alarm tomorrow', history(30)],
    ['after-a-flight', 'No ring at', ring(), win, tap('Start the day'), call('setZone', 'Pacific/Honolulu')],
    ['clash', 'already rings', addAlarm({ label: '' }), addAlarm({ enabled: false }), tap(/Swimming/, 'switch')],
    ['not-allowed', 'Allow alarms first', call('setPermission', 'alarms', false), testAlarm],
    ['android-obstacles', 'Battery limits', asAndroid, addAlarm(), call('setPermission', 'notifications', false), call('setRingSettings', { fullScreen: false, doNotDisturb: true, batteryLimits: true })],
    ['could-not-ring', 'could not ring', asAndroid, addAlarm(), call('forceStop'), wait(86_400), call('openApp')],
    ['lock-revoked', 'lock was turned off', pro, newAlarm, lockApps, save, call('setPermission', 'screenTime', false)],
    ['pro-ended', 'Pro has ended', pro, addAlarm({ missionType: 'sky' }), lapse],
    ['damaged-data', 'set aside', relaunchWith('alarms', '{"version":1,"da')],
    ['newer-data', 'newer Daywon', relaunchWith('alarms', '{"version":99,"data":[]}')],
    ['failed-read', 'couldn’t be read', addAlarm(), failedRead],
    ['failed-write', 'couldn’t save', addAlarm(), fullDisk, tap(/^10:00/, 'switch')],
    ['unsaved', 'aren’t saved', ring(), fullDisk, win, tap('Start the day')],
    ['failed-arming', 'refused to set', call('refuseArming'), addAlarm()],
  ],
  editor: [
    ['new', 'New alarm', newAlarm],
    ['edit', 'Edit alarm', addAlarm(), edit],
    ['notes', 'needs daylight', pro, addAlarm({ missionType: 'sky', ringThroughSilent: false, smartWakeMinutes: 30 }), edit, lockApps],
    ['pro-ended', 'Pro has ended', pro, addAlarm({ missionType: 'math', smartWakeMinutes: 30 }), lapse, edit],
    ['no-camera', 'math instead', call('setPermission', 'camera', false), newAlarm],
    ['cannot-ring', 'this one can’t ring', call('setPermission', 'alarms', false), newAlarm],
    ['older-ios', 'Silent or Focus', call('setRingSettings', { olderIos: true }), newAlarm],
    ['date', 'Ring once on', newAlarm, tap(/^Date/)],
    ['sound', 'Tap one to hear', newAlarm, tap(/^Sound/)],
    ['smart-wake', 'light sleep', pro, newAlarm, tap(/^Smart Wake/)],
    ['smart-wake-denied', 'Allow sleep data', asAndroid, pro, call('setPermission', 'health', false), newAlarm, tap(/^Smart Wake/)],
    ['lock-time', 'Lock apps from', pro, newAlarm, lockApps, tap(/^Lock from/)],
    ['discard', 'Discard your changes?', newAlarm, typeLabel('Gym'), tap('Close')],
    ['delete-refused', 'couldn’t save', addAlarm(), edit, fullDisk, tap('Delete alarm'), tap('Delete')],
    ['clash', 'already rings', addAlarm({ label: '', enabled: false }), edit, addAlarm(), save],
    ['past', 'in the past', newAlarm, tap(/^Date/), tap(/January 14/, 'radio'), tap('Done'), save],
    ['long-label', /40 characters/, newAlarm, typeLabel(`${LONGEST_LABEL}s`), save],
    ['lock-refused', 'Allow it in Settings', pro, call('setPermission', 'screenTime', false), newAlarm, tap(/^Bedtime lock/, 'switch')],
    ['too-many', 'at most 20', newAlarm, ...twentyAlarms, save],
    ['failed-write', 'couldn’t save', newAlarm, fullDisk, save],
  ],
  ringing: [
    ['first', 'win this morning', ring({ time: '06:30', label: '' })],
    ['launching', 'Start mission', ring(), slowLaunch],
    ['launching-tapped', 'Start mission', ring(), slowLaunch, startMission],
    ['streak', '12-day streak', history(30), pro, ring()],
    ['german', 'Freitag', inGerman, ring()],
    ['two-alarms', 'stops 2 alarms', pro, addAlarm({ time: '10:05' }), ring(), wait(300)],
    ['early', 'Smart Wake', pro, call('setSleep', [{ start: '2027-01-15T14:35Z', end: '2027-01-15T14:40Z', stage: 'awake' }]), ring({ smartWakeMinutes: 30 })],
    ['resumed', '4 done', ring(), startMission, call('doReps', 4), tap('Back')],
    ['skip', 'Skip this morning', pro, ring(), tap(/^Emergency skip/)],
    ['no-skips-left', 'skip · 0 left', pro, ring(), skipADay, skipADay, skipADay],
    ['test', 'End test', testAlarm, wait(15)],
  ],
  reps: [
    ['waiting-for-camera', 'Waiting for the camera', cameraUnasked, ring(), startMission],
    ['pushups', '/ 10', mission('pushups'), call('doReps', 6)],
    ['squats', '/ 15', mission('squats')],
    ['nobody', 'Prop up', call('setCamera', 'emptyRoom'), mission('pushups')],
    ['way-out', 'hard math', call('setCamera', 'emptyRoom'), mission('pushups'), wait(125)],
    ['practice', 'Practice', newAlarm, tap('Try mission')],
  ],
  sky: [
    ['starting', 'Starting the camera', call('setSkyCamera', 'noFrames'), mission('sky')],
    ['ready', 'Photograph the sky', mission('sky')],
    ['taking', 'Photograph the sky', mission('sky'), photo('hang')],
    ['too-little', '30% sky', mission('sky'), photo(0.3)],
    ['dark', 'Too dark', mission('sky'), photo('dark')],
    ['no-photo', 'didn’t take', mission('sky'), photo('error')],
    ['way-out', 'hard math', mission('sky'), photo(0), photo(0), photo(0), wait(125)],
    ['practice', '62% sky', pro, newAlarm, tap('Sky photo', 'radio'), tap('Try mission'), photo(0.62)],
  ],
  math: [
    ['hard', 'Problem 2 of 8', pro, ring({ missionType: 'math', difficulty: 'hard' }), startMission, solve, typeNumber(888)],
    ['wrong', 'Not quite', mission('math'), typeNumber(999), tap('Submit')],
    ['camera-denied', 'camera is off', call('setPermission', 'camera', false), mission('pushups')],
    ['camera-failed', 'isn’t working', call('setCamera', 'throws'), mission('pushups')],
    ['mission-crashed', 'went wrong', call('crashCameraView'), mission('pushups'), excuse(/told to crash/)],
  ],
  meditation: [
    ['breathing', 'Breathe', mission('meditation'), wait(18)],
    ['waking', 'Awake?', mission('meditation'), wait(61)],
    ['dozed', 'Dozed off?', mission('meditation'), wait(120)],
  ],
  crash: [
    ['evening', 'Back to Alarms', newAlarm, crash],
    ['morning', 'went wrong', ring(), crash],
  ],
  outcome: [
    ['first-win', 'Achievement unlocked', ring(), win],
    ['won', 'Morning won', history(30), ring(), win],
    ['won-before-a-gap', 'No alarm tomorrow', ring({ repeatDays: [5] }), win],
    ['won-together', 'Both alarms', addAlarm({ time: '10:05' }), ring(), wait(300), win],
    ['won-again', 'already counted', ring(), win, tap('Start the day'), ring({ time: '11:00' }), win],
    ['won-unsaved', 'isn’t saved yet', history(30), ring(), fullDisk, win],
    ['lost', 'Morning lost', history(30), ring(), wait(1801)],
    ['skipped', 'Morning skipped', history(30), pro, ring(), call('emergencySkip')],
    ['test', 'Test complete', testAlarm, wait(15), win],
    ['practice', 'Practice done', newAlarm, tap('Try mission'), call('doReps', 10)],
  ],
  stats: [
    ['empty', 'Day one is ahead', stats],
    ['first-alarm', 'First alarm', pro, addAlarm(), stats],
    ['free', 'Last 7 days', history(45), stats],
    ['free-ten-years', 'Last 7 days', history(TEN_YEARS), stats],
    ['pro-week', 'Weekly completion', history(45), pro, stats],
    ['pro-month', 'Ring to finish', history(45), pro, month],
    ['pro-month-german', 'Dezember', history(45), pro, inGerman, month, tap('Previous month')],
    ['pro-ten-years', 'December', history(TEN_YEARS), pro, month, tap('Previous month')],
    ['choose-month', '2019', history(TEN_YEARS), pro, month, tap('Choose a month')],
    ['day', 'Up at', history(30), stats, tap('Monday, won')],
    ['empty-day', 'No alarm has rung', stats, tap(/^Friday, no/)],
    ['achievement', /Unlocked \w/, history(30), stats, tap(/^First win/)],
    ['achievement-locked', 'unlocks with Pro', stats, tap(/ of .*, Pro$/)],
    ['failed-read', 'history couldn’t be read', history(30), failedRead, stats],
  ],
  paywall: [
    ['plans', 'Continue with Yearly', paywall],
    ['loading', /^Continue$/, call('setStoreMode', 'slow'), paywall],
    ['offline', 'can’t be reached', call('setOffline', true), paywall],
    ['buying', 'Continue with Yearly', purchase('slow')],
    ['cancelled', 'Purchase cancelled', purchase('cancel')],
    ['refused', 'store refused', purchase('fail')],
    ['pending', 'is pending', purchase('pending')],
    ['nothing-to-restore', 'Nothing to restore', paywall, tap('Restore purchases')],
    ['change-plan', 'Your plan', asAndroid, changePlan],
    ['cancel-subscription', 'yours for good', changePlan, tap(/^Continue with/)],
  ],
  settings: [
    ['free', 'Get Daywon Pro', settings],
    ['pro', 'Manage subscription', call('buy', 'yearly'), call('setPermission', 'camera', false), settings, tap(/^Test alarm/)],
    ['paying-twice', 'still renews', call('buy', 'monthly'), pro, settings],
    ['refusals', 'at most two', settings, tap(/^Restore/), ...['Friday', 'Saturday', 'Sunday'].map((day) => tap(day, 'checkbox'))],
    ['erase', 'Erase everything', settings, tap('Erase all data')],
  ],
  legal: [
    ['privacy', 'Privacy', settings, tap('Privacy')],
    ['terms', 'Terms of use', settings, tap('Terms of use')],
    ['licences', 'Photo credits', settings, tap(/licences$/i)],
    ['licence', 'Permission is hereby granted', settings, tap(/licences$/i), tap(/^zustand/)],
  ],
};
