import { hillPath, widgetColors, widgetScene } from '../../src/constants/widgetArt';
import { icons } from './icons';

const NAMESPACES =
  'xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"';

/** Android puts the alpha first. */
const argb = (hex: string) => `#${hex.slice(7) || 'FF'}${hex.slice(1, 7)}`;

const vector = (width: number, height: number, body: string) =>
  `<vector ${NAMESPACES} android:width="${width}dp" android:height="${height}dp" android:viewportWidth="${width}" android:viewportHeight="${height}">\n${body}\n</vector>\n`;

const solid = (outline: string, hex: string) =>
  `<path android:pathData="${outline}" android:fillColor="${argb(hex)}" />`;

function shaded(outline: string, geometry: string, stops: { hex: string; at: number }[]): string {
  const items = stops.map(({ hex, at }) => `<item android:offset="${at}" android:color="${argb(hex)}" />`);
  return `<path android:pathData="${outline}"><aapt:attr name="android:fillColor"><gradient ${geometry}>${items.join('')}</gradient></aapt:attr></path>`;
}

/** The right-hand end of the scene. Launchers round a widget's corners only from Android 12, so it rounds its own. */
function scene(shownWidth: number): string {
  const { width, height, sky, glow, stars, hills } = widgetScene;
  const everywhere = `M0 0H${width}V${height}H0Z`;
  const corner = (x: number, y: number) => `a16 16 0 0 1 ${16 * x} ${16 * y}`;
  const rounded = `M16 0H${shownWidth - 16}${corner(1, 1)}V${height - 16}${corner(-1, 1)}H16${corner(-1, -1)}V16${corner(1, -1)}Z`;
  const parts = [
    `<clip-path android:pathData="${rounded}" />`,
    `<group android:translateX="${shownWidth - width}">`,
    shaded(
      everywhere,
      `android:type="linear" android:startX="0" android:startY="0" android:endX="0" android:endY="${height}"`,
      sky.map(({ color, at }) => ({ hex: widgetColors[color], at })),
    ),
    shaded(
      everywhere,
      `android:type="radial" android:centerX="${glow.x}" android:centerY="${glow.y}" android:gradientRadius="${glow.radius}"`,
      [
        { hex: widgetColors[glow.color], at: 0 },
        { hex: `${widgetColors[glow.color]}00`, at: 1 },
      ],
    ),
    ...stars.map(([x, y, r]) =>
      solid(`M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`, widgetColors.softText),
    ),
    ...hills.map((hill) => solid(hillPath(hill), widgetColors[hill.color])),
    '</group>',
  ];
  return vector(shownWidth, height, parts.join('\n'));
}

function values(): string {
  const snake = (name: string) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  return [
    '<resources>',
    ...Object.entries(widgetColors).map(
      ([name, hex]) => `<color name="widget_${snake(name)}">${argb(hex)}</color>`,
    ),
    '<string-array name="widget_art_icon_names" translatable="false">',
    ...icons.map(({ name }) => `<item>${name}</item>`),
    '</string-array>',
    '<array name="widget_art_icons">',
    ...icons.map(({ role }) => `<item>@drawable/widget_art_${role}</item>`),
    '</array>',
    '</resources>\n',
  ].join('\n');
}

/** File contents by path in the module's resources. */
export const androidArt = (): Record<string, string> => ({
  'values/widget_art.xml': values(),
  'drawable/widget_art_scene_wide.xml': scene(widgetScene.width),
  'drawable/widget_art_scene_square.xml': scene(widgetScene.height),
  ...Object.fromEntries(
    icons.map(({ role, outline }) => [
      `drawable/widget_art_${role}.xml`,
      vector(24, 24, solid(outline, widgetColors.text)),
    ]),
  ),
});
