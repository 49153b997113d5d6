import { colors } from './theme';

/** The colours of all three widget renderers, as `#RRGGBB` or `#RRGGBBAA`. Prebuild writes the native copies. */
export const widgetColors = {
  text: colors.text,
  softText: `${colors.text}CC`,
  faint: `${colors.text}2E`,
  secondaryText: colors.secondaryText,
  card: colors.card,
  morning: colors.morning,
  morningWash: `${colors.morning}2E`,
  onMorning: colors.onMorning,
  gold: colors.gold,
  warning: colors.destructiveText,
  night: colors.night,
  dusk: colors.dusk,
  dawn: colors.dawn,
  farHill: colors.farHill,
  nearHill: colors.nearHill,
} as const;

/** The hour before sunrise, in the points of a medium widget. A square widget shows its right-hand end. */
// prettier-ignore
export const widgetScene = {
  width: 360,
  height: 170,
  sky: [{ color: 'night', at: 0 }, { color: 'dusk', at: 0.56 }, { color: 'dawn', at: 1 }],
  glow: { color: 'morning', x: 312, y: 160, radius: 64 },
  /** x, y and radius, clear of the words in both sizes. */
  stars: [[118, 9, 0.7], [168, 62, 0.8], [262, 8, 0.8], [300, 30, 0.6], [322, 7, 1], [351, 40, 0.9], [344, 92, 0.6], [352, 14, 0.5]],
  /** A ridge starts at the left edge and runs through cubic curves to the right one. */
  hills: [
    { color: 'farHill', y: 131, curves: [[60, 120, 120, 128, 190, 133], [250, 137, 300, 137, 360, 126]] },
    { color: 'nearHill', y: 137, curves: [[70, 128, 140, 132, 200, 135], [260, 138, 310, 148, 360, 141]] },
  ],
} as const;

/** The outline in SVG's path syntax, which Android's vector drawables share. */
export const hillPath = ({ y, curves }: (typeof widgetScene.hills)[number]): string =>
  `M0 ${y}${curves.map((curve) => `C${curve.join(' ')}`).join('')}V${widgetScene.height}H0Z`;
