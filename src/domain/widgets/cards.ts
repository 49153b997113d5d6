import type { Alarm } from '../alarms/alarm';
import { toAlertWords } from '../alarms/alertWords';
import { describeMission, type Mission, MISSIONS, missionTarget } from '../missions/missions';
import type { Result } from '../mornings/morning';
import { clockFace, formatTime, type Locale } from '../time/words';
import { type Card, ICONS, type WidgetIcon, type WidgetState } from './format';

const notice = (state: WidgetState, icon: WidgetIcon, title: string, detail: string): Card => ({
  state,
  icon,
  title,
  detail,
  line: title,
});

export const NONE_CARD = notice('none', ICONS.night, 'No alarm set', 'Tap to add one');
export const STALE_CARD = notice('stale', ICONS.alarm, 'Open Daywon', 'to see your next alarm');
export const LOST_CARD = notice('lost', ICONS.lost, 'Morning lost', 'The next one is yours');

export const describeStreak = (streak: number): string => (streak > 0 ? `${streak}-day streak` : 'No streak');

export function nextCard(alarm: Alarm, locale: Locale): Card {
  const { digits, period } = clockFace(alarm.time, locale);
  const { icon, name } = MISSIONS[alarm.missionType];
  // Half an emoji is valid in JavaScript's JSON, but Swift's decoder would refuse the whole file.
  const label = alarm.label.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
  return {
    state: 'next',
    icon,
    title: digits,
    ...(period && { period }),
    detail: describeMission(alarm),
    line: `${formatTime(alarm.time, locale)} · ${label || name}`,
    ...(label && { label }),
  };
}

export const silentCard = ({ time }: Alarm, locale: Locale): Card =>
  notice('silent', ICONS.silent, 'Alarm can’t ring', `Tap to fix ${formatTime(time, locale)}`);

export function ringingCard(mission: Mission, done: number): Card {
  const target = describeMission(mission);
  const alert = toAlertWords({ label: '', mission: target });
  const card = { state: 'ringing', icon: ICONS.alarm, title: 'Ringing', line: alert.title } as const;
  if (done === 0) return { ...card, detail: alert.body, action: 'Start mission' };
  const percent = Math.round((100 * done) / missionTarget(mission));
  return { ...card, detail: `${done} of ${target}`, action: 'Keep going', percent };
}

export function outcomeCard(result: Result, streak: number): Card {
  if (result === 'lost') return LOST_CARD;
  return result === 'won'
    ? notice(result, ICONS.won, 'Morning won', streak > 0 ? describeStreak(streak) : 'Mission done')
    : notice(result, ICONS.skipped, 'Skipped', streak > 0 ? `${describeStreak(streak)} kept` : 'Not a loss');
}
