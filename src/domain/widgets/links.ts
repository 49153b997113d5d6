import type { WidgetState } from './format';

export type LinkTarget = 'alarms' | 'new' | 'mission';

const TARGETS: Partial<Record<WidgetState, LinkTarget>> = { none: 'new', ringing: 'mission' };

export const linkFor = (state: WidgetState): string => `daywon://${TARGETS[state] ?? 'alarms'}`;

/** Any app can send a link, so one only ever names a screen. */
export const linkTarget = (url: string): LinkTarget =>
  Object.values(TARGETS).find((target) => url === `daywon://${target}`) ?? 'alarms';
