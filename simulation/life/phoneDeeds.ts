import type { PermissionName } from '@/services/permissions/Permissions';

import type { Conditions } from '../oracle/Oracle';
import { moveTime } from '../oracle/rings';
import { DAY, HOUR, MINUTE, print, SECOND, Zone } from '../oracle/time';
import { ZONES } from './character';
import type { Life } from './Life';

/** Only opening the app undoes a force-stop. */
const ended = ({ world }: Life): Conditions => ({ app: world.app === 'stopped' ? 'stopped' : 'closed' });

export async function leave(life: Life, locked = life.dice.chance(0.5)) {
  if (life.world.app !== 'front') return;
  if (locked) await life.happen('lock the phone', (phone) => phone.lock(), { app: 'behind', locked });
  else await life.happen('leave the app', (phone) => phone.leaveApp(), { app: 'behind' });
}

export const forceQuit = (life: Life) => life.happen('force-quit', (phone) => phone.forceQuit(), ended(life));

export const kill = (life: Life) => life.happen('kill', (phone) => phone.kill(), ended(life));

export const forceStop = (life: Life) =>
  life.world.handset.android
    ? life.happen('force-stop', (phone) => phone.forceStop(), { app: 'stopped' })
    : kill(life);

export const powerOff = (life: Life) =>
  life.happen('power off', (phone) => phone.powerOff(), { ...ended(life), on: false, locked: true });

export const powerOn = (life: Life) => life.happen('power on', (phone) => phone.powerOn(), { on: true });

export async function reboot(life: Life) {
  await powerOff(life);
  await life.wait(life.dice.between(0, 25 * SECOND));
  await powerOn(life);
}

export async function swipe(life: Life) {
  if (!life.phone.scheduler.alert) return;
  const reported = life.dice.chance(0.6);
  if (!reported) life.world.unreportedSwipeAt = life.world.elapsed;
  await life.happen(reported ? 'swipe' : 'swipe, unreported', (phone) => phone.swipeAway(reported));
}

export const repeatEvent = (life: Life) =>
  life.happen('repeat an event', (phone) => phone.scheduler.redeliver());

export function flipSilent(life: Life) {
  const silent = life.character.usesSilent && !life.world.silent;
  return life.happen(
    'set Silent',
    (phone) => phone.scheduler.change({ silent }),
    { silent },
    silent ? 'on' : 'off',
  );
}

/** The one that the app's own ring plays at. */
export function turnVolume(life: Life) {
  const level = life.dice.oneOf([0, 0.1, 0.8, 0.8, 1]);
  const stream = life.world.handset.android ? 'alarmVolume' : 'mediaVolume';
  return life.happen(
    'set the volume',
    (phone) => phone.scheduler.change({ [stream]: level }),
    {},
    `to ${level}`,
  );
}

/** A trip to the system's settings, from which the sleeper may not come back to the app. */
export async function flipPermission(life: Life, what: 'permitted' | 'health' | 'screenTime') {
  const { world, dice } = life;
  const returns = world.app === 'front' && dice.chance(0.8);
  const granted = !world[what];
  const toRing: PermissionName[] = world.handset.notifications ? ['alarms', 'notifications'] : ['alarms'];
  const names = what === 'permitted' ? toRing : [what];
  await leave(life, false);
  await life.happen(
    granted ? 'grant' : 'revoke',
    (phone) => phone.permissions.choose(names, granted),
    { [what]: granted },
    names.join(' and '),
  );
  if (returns) await life.open();
}

export function fly(life: Life) {
  const { world, dice, character } = life;
  const zone =
    world.zone !== character.zone && dice.chance(0.6) ? character.zone : Zone.named(dice.oneOf(ZONES));
  const from = world.reading;
  moveTime(world, world.now, zone);
  return life.happen(
    'change zone',
    (phone) => phone.setZone(zone.name),
    {},
    () => `to ${zone.name}, from ${print(from)}`,
  );
}

export function setClock(life: Life) {
  const { world, dice, character } = life;
  const right = character.start + world.elapsed;
  const most = dice.weighted([
    [6, 40 * MINUTE],
    [6, 4 * HOUR],
    [2, 30 * HOUR],
    [1, 6 * DAY],
  ]);
  const wrong = world.now + dice.oneOf([-1, 1]) * dice.between(2 * MINUTE, most);
  const now = world.now !== right && (dice.chance(0.8) || Math.abs(wrong - right) > 6 * DAY) ? right : wrong;
  const from = world.reading;
  moveTime(world, now, world.zone);
  return life.happen(
    'set the clock',
    (phone) => phone.setClock(now),
    {},
    () => `from ${print(from)}`,
  );
}

/** The app's next piece of work dies half-way, or one of its calls to the system is lost. */
export function layTrap(life: Life) {
  const { dice, phone } = life;
  const when = dice.oneOf(['before', 'after'] as const);
  if (dice.chance(0.6))
    return phone.killAt(dice.oneOf(['storageWrite', 'schedulerCall']), dice.between(1, 4), when);
  life.loseNext(dice.oneOf(['acknowledge', 'recordResult', 'report', 'schedule', 'cancel']), when);
}
