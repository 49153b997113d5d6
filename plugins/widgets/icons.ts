import * as outlines from '@mdi/js';

import { MISSIONS } from '../../src/domain/missions/missions';
import { ICONS } from '../../src/domain/widgets/format';

/** The app's icon font is built from the same set, under the same names. */
function outlineOf(name: string): string {
  const key = `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const outline: unknown = Reflect.get(outlines, key);
  if (typeof outline !== 'string') throw new Error(`Material Design Icons has no icon named ${name}.`);
  return outline;
}

const missionIcons = Object.fromEntries(Object.entries(MISSIONS).map(([type, { icon }]) => [type, icon]));

/** Every icon that a widget can show, the alarm clock first, as a path on a grid of 24. */
export const icons = Object.entries({ ...ICONS, ...missionIcons }).map(([role, name]) => ({
  role,
  name,
  outline: outlineOf(name),
}));
