import { widgetColors, widgetScene } from '../../src/constants/widgetArt';
import { icons } from './icons';

function swiftColor(hex: string): string {
  const [red, green, blue, opacity = 1] = [...Buffer.from(hex.slice(1), 'hex')].map((byte) =>
    (byte / 255).toFixed(4),
  );
  return `Color(red: ${red}, green: ${green}, blue: ${blue}, opacity: ${opacity})`;
}

const point = (x: number, y: number) => `CGPoint(x: ${x}, y: ${y})`;

function artSource(): string {
  const { width, height, sky, glow, stars, hills } = widgetScene;
  const stops = sky.map(({ color, at }) => `Gradient.Stop(color: Palette.${color}, location: ${at})`);
  const dots = stars.map(
    ([x, y, r]) => `path.addEllipse(in: CGRect(x: ${x - r}, y: ${y - r}, width: ${2 * r}, height: ${2 * r}))`,
  );
  const ridges = hills.map(
    ({ color, y, curves }) => `(color: Palette.${color}, outline: Path { path in
      path.move(to: ${point(0, y)})
      ${curves.map(([a, b, c, d, e, f]) => `path.addCurve(to: ${point(e, f)}, control1: ${point(a, b)}, control2: ${point(c, d)})`).join('\n      ')}
      path.addLine(to: ${point(width, height)})
      path.addLine(to: ${point(0, height)})
      path.closeSubpath()
    }),`,
  );
  return `// swift-format-ignore-file
import SwiftUI

enum Palette {
  ${Object.entries(widgetColors)
    .map(([name, hex]) => `static let ${name} = ${swiftColor(hex)}`)
    .join('\n  ')}
}

enum Icons {
  ${icons.map(({ role, name }) => `static let ${role} = "${name}"`).join('\n  ')}
}

enum Scenery {
  static let size = CGSize(width: ${width}, height: ${height})
  static let sky = [${stops.join(', ')}]
  static let glow = RadialGradient(
    colors: [Palette.${glow.color}, Palette.${glow.color}.opacity(0)],
    center: UnitPoint(x: ${glow.x / width}, y: ${glow.y / height}), startRadius: 0, endRadius: ${glow.radius})
  static let stars = Path { path in
    ${dots.join('\n    ')}
  }
  static let hills: [(color: Color, outline: Path)] = [
    ${ridges.join('\n    ')}
  ]
}
`;
}

/** File contents by path in the extension's generated folder. */
export function iosArt(): Record<string, string> {
  const info = { author: 'xcode', version: 1 };
  const files: Record<string, string> = {
    'Art.swift': artSource(),
    'Icons.xcassets/Contents.json': JSON.stringify({ info }),
  };
  for (const { name, outline } of icons) {
    files[`Icons.xcassets/${name}.imageset/${name}.svg`] =
      `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24"><path d="${outline}"/></svg>`;
    files[`Icons.xcassets/${name}.imageset/Contents.json`] = JSON.stringify({
      info,
      images: [{ filename: `${name}.svg`, idiom: 'universal' }],
      properties: { 'preserves-vector-representation': true, 'template-rendering-intent': 'template' },
    });
  }
  return files;
}
