import * as edits from '../oracle/edits';
import { DAY, HOUR, MINUTE, SECOND } from '../oracle/time';
import * as alarms from './alarmDeeds';
import type { Odds } from './Dice';
import type { Life } from './Life';
import * as phone from './phoneDeeds';
import * as pro from './proDeeds';

// What the sleeper does next. Every choice comes from the dice and the oracle's world, so a seed is one life.

type Deed = (life: Life) => unknown;

const choose = (life: Life, odds: Odds<Deed>) => life.dice.weighted(odds)(life);

const isUnlucky = ({ dice, character }: Life) => dice.chance(0.04 * character.misfortune);

/** Only the opening may be cut short. This is for what leaves no mark by which to tell whether it was done. */
const safelyInApp = (deed: Deed) => async (life: Life) => {
  if (life.world.app !== 'front' && isUnlucky(life)) phone.layTrap(life);
  await life.open();
  await deed(life);
};

const inApp = (deed: Deed) =>
  safelyInApp((life) => {
    if (isUnlucky(life)) phone.layTrap(life);
    return deed(life);
  });

const putAway: Deed = (life) =>
  choose(life, [
    [5, phone.leave],
    [2, phone.forceQuit],
    [2, phone.kill],
    [1, () => {}],
  ]);

function tendAlarms(life: Life) {
  const { world, dice, character } = life;
  if (world.alarms.length < character.alarms) return alarms.addAlarm(life);
  const alarm = dice.oneOf(world.alarms);
  const surplus = world.alarms.length > character.alarms;
  return dice.weighted([
    [surplus ? 0 : 1, alarms.addAlarm],
    [4, alarms.editAlarm],
    [alarm.enabled ? 1 : 4, alarms.switchAlarm],
    [surplus || !alarm.enabled ? 5 : 0.5, alarms.deleteAlarm],
    [2, alarms.skipNext],
    [alarm.skipDay === null ? 0 : 1, alarms.undoSkip],
  ])(life, alarm);
}

const mishap: Deed = (life) =>
  choose(life, [
    [3, phone.kill],
    [2, phone.forceQuit],
    [1, phone.forceStop],
    [3, phone.reboot],
    [1.5, phone.powerOff],
    [2, phone.repeatEvent],
    [2.5, phone.fly],
    [2.5, phone.setClock],
    [2, phone.flipSilent],
    [1.5, phone.turnVolume],
    [1, () => phone.flipPermission(life, 'permitted')],
    [0.5, () => phone.flipPermission(life, life.dice.oneOf(['health', 'screenTime']))],
  ]);

function shop(life: Life) {
  const { world, dice } = life;
  const { mode, pendingPlan } = life.phone.billing;
  return choose(life, [
    [world.pro ? 0.5 : 5, inApp(pro.buy)],
    [0.5, inApp(pro.restore)],
    [0.3, pro.buyElsewhere],
    [2, pro.cancelRenewal],
    [0.6, pro.refund],
    [pendingPlan ? 8 : 0, pro.approvePurchase],
    [
      3,
      () =>
        pro.setStore(
          life,
          dice.oneOf(['offline', 'offline', 'offline', 'slow', 'pending', 'cancel', 'fail']),
        ),
    ],
    [mode === 'succeed' ? 0 : 4, () => pro.setStore(life, 'succeed')],
  ]);
}

/** Undoes what would otherwise leave the rest of a life with nothing to test. */
function repairs(life: Life): Odds<Deed> {
  const { world } = life;
  return [
    [world.permitted ? 0 : 12, () => phone.flipPermission(life, 'permitted')],
    [world.health ? 0 : 3, () => phone.flipPermission(life, 'health')],
    [world.screenTime ? 0 : 3, () => phone.flipPermission(life, 'screenTime')],
    [world.app === 'stopped' || !world.gap.start.permitted ? 8 : 0, () => life.open()],
  ];
}

async function makeProgress(life: Life) {
  const { dice, world } = life;
  const ring = world.pending[0]?.mission === 'meditation' ? 'silent' : 'quiet';
  for (let done = 1, reps = dice.between(1, 3); done <= reps; done++) {
    await life.ask('make progress', ring, (app) => app.recordProgress(done, ring), edits.progress);
    await life.wait(dice.between(0, 25 * SECOND));
  }
}

const finish: Deed = (life) => life.ask('finish the mission', '', (app) => app.finishMission(), edits.finish);

/** Skips are few, so they are cut short far more often than the rest. */
function skip(life: Life) {
  if (life.dice.chance(0.4)) phone.layTrap(life);
  return life.ask('emergency skip', '', (app) => app.emergencySkip(), edits.emergencySkip);
}

/** No screen offers these while a morning is pending, but one may still reach the store. */
function meddle(life: Life) {
  const { dice, world } = life;
  const [first, second] = world.pending;
  const alarm = world.alarms.find(({ id }) => id === first?.alarmId);
  // Of two that rang in the same instant, either may be the day's first.
  if (!alarm || first?.began === second?.began) return;
  return dice.oneOf([alarms.switchAlarm, alarms.deleteAlarm, alarms.editAlarm, alarms.skipNext])(life, alarm);
}

async function answerRing(life: Life) {
  const { dice, world, character } = life;
  const isQuiet = () => world.pending.length === 0;
  if (dice.chance(0.7)) await life.wait(dice.between(1, 70 * SECOND), isQuiet);
  if (isQuiet()) return;
  const left = world.pending[0]!.began + 30 * MINUTE - world.elapsed;
  await choose(life, [
    [1.5, () => life.wait(dice.between(MINUTE, 20 * MINUTE), isQuiet)],
    [0.5, () => life.wait(left - dice.oneOf([0, 1, dice.between(1, MINUTE)]))],
    [5 * character.oversleeps, () => life.wait(3 * HOUR, isQuiet)],
    [8, phone.swipe],
    [5, safelyInApp(makeProgress)],
    [world.app === 'front' ? 14 : 8, inApp(finish)],
    [1, safelyInApp(skip)],
    [world.app === 'front' ? 8 : 0, putAway],
    [1, phone.kill],
    [2 * character.misfortune, mishap],
    [0.2 * character.misfortune, safelyInApp(meddle)],
    ...repairs(life),
  ]);
  if (isQuiet() && world.app === 'front') await putAway(life);
}

async function goToBed(life: Life) {
  const { dice, world, character } = life;
  const rings = () => world.pending.length > 0;
  if (world.app === 'front') await putAway(life);
  if (world.pro) await pro.wearTracker(life);
  const night = Math.min((world.coming[0]?.at ?? Infinity) - world.now, 2 * DAY);
  if (dice.chance(0.2)) {
    await life.wait(night - dice.between(1, dice.oneOf([MINUTE, HOUR])), rings);
    return choose(life, [
      [character.misfortune, mishap],
      [1, () => life.open()],
    ]);
  }
  await life.wait(night, rings);
  if (rings() && dice.chance(character.oversleeps)) await life.wait(3 * HOUR, () => !rings());
}

function passDay(life: Life) {
  const { dice, world, character } = life;
  const rings = () => world.pending.length > 0;
  const lacksAlarms = world.alarms.length < character.alarms || world.coming.length === 0;
  return choose(life, [
    [20, goToBed],
    [5, () => life.wait(dice.between(1, dice.oneOf([20 * MINUTE, 3 * HOUR, 18 * HOUR])), rings)],
    [0.1 * character.misfortune, () => life.wait(dice.between(DAY, dice.oneOf([2, 2, 4, 12]) * DAY))],
    [0.005 * character.misfortune, () => life.wait(dice.between(12 * DAY, 35 * DAY))],
    [1.5, safelyInApp(putAway)],
    [lacksAlarms ? 40 : 4, inApp(tendAlarms)],
    [0.5, safelyInApp(alarms.chooseRestDays)],
    [world.pro && !world.appsChosen ? 10 : 0, safelyInApp(alarms.chooseApps)],
    [0.03, inApp(alarms.eraseAll)],
    [3, shop],
    [4 * character.misfortune, mishap],
    ...repairs(life),
  ]);
}

async function stayOff(life: Life) {
  const { dice } = life;
  await life.wait(dice.between(1, dice.oneOf([10 * MINUTE, HOUR, 14 * HOUR])));
  if (dice.chance(0.2)) await phone.fly(life);
  if (dice.chance(0.8)) await phone.powerOn(life);
}

export async function live(life: Life): Promise<void> {
  const { world } = life;
  await life.open();
  if (life.character.buysAtOnce) await pro.buy(life);
  while (!life.isOver) await (!world.on ? stayOff : world.pending.length > 0 ? answerRing : passDay)(life);
  await life.audit();
}
