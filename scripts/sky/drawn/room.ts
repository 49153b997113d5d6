import { clamp, type Color, mix, noise, ramp, shade } from '../../../dev/sky/shading';
import { anyColor, around, between, chance, offWhite, scaled, several } from '../dice';
import { anyLens, type Vector } from '../lens';
import { brightness, colorAt, paint, type Raster } from '../raster';

/** Something flat on a wall or the ceiling, in metres: a lamp, a smoke alarm, a door, a window or a picture. */
interface Fitting {
  x: number;
  y: number;
  width: number;
  height: number;
  isRound: boolean;
  color: Color;
  glow: number;
}

const EDGE = 0.012;

function anyFitting(x: number, y: number, width: number, isRound: boolean): Fitting {
  const isLit = chance(0.5);
  const color = isLit ? shade(offWhite(), between(3, 10)) : shade(anyColor(), scaled(0.1, 1.1));
  const height = isRound ? width : width * scaled(0.1, 3);
  return { x, y, width, height, isRound, color, glow: isLit && chance(0.7) ? scaled(0.1, 3) : 0 };
}

function anyLamps(): Fitting[] {
  const lamps = several(0, 2, () => anyFitting(around(1.2), around(1.2), scaled(0.05, 0.5), chance(0.75)));
  const spot = anyFitting(0, 0, between(0.03, 0.07), true);
  const spread = chance(0.3) ? 0.3 : 1.8;
  const spots = chance(0.45) ? several(3, 8, () => ({ ...spot, x: around(spread), y: around(spread) })) : [];
  return [...lamps, ...spots];
}

function fitted(surface: Color, fittings: Fitting[], x: number, y: number): Color {
  let color = surface;
  for (const fitting of fittings) {
    const across = Math.abs(x - fitting.x);
    const along = Math.abs(y - fitting.y);
    const gap = fitting.isRound
      ? Math.sqrt(across * across + along * along) - fitting.width
      : Math.max(across - fitting.width, along - fitting.height);
    const reach = Math.max(0, gap) / fitting.width;
    if (fitting.glow && reach < 8)
      color = shade(color, 1 + (fitting.glow * (1 - reach / 8)) / (1 + 2 * reach * reach));
    if (gap < 2 * EDGE) color = mix(shade(color, 0.8), fitting.color, clamp(0.5 - gap / EDGE));
  }
  return color;
}

/** A bare room as seen from bed, mostly its ceiling. A glossy ceiling mirrors `reflected`. */
export function drawRoom(reflected: Raster): Raster {
  const lens = anyLens(chance(0.8) ? between(22, 90) : between(0, 25), between(45, 90));
  const [east, west, north, south] = [between(0.6, 3), between(0.6, 3), between(0.6, 3), between(0.6, 3)];
  const top = between(1, 2);
  const ceiling = chance(0.8) ? offWhite() : anyColor();
  const walls = shade(chance(0.3) ? ceiling : anyColor(), scaled(0.45, 1.1));
  const wallLights = several(4, 4, () => scaled(0.7, 1.2));
  const hangings = several(4, 4, () =>
    several(0, 2, () => anyFitting(around(2), between(-0.5, 0.5), between(0.15, 0.6), false)),
  );
  const lamps = anyLamps();
  const bulb: Vector = [between(-west, east), top - scaled(0.3, 1.5), between(-south, north)];
  const [ambient, cornice, corners] = [
    scaled(0.1, 2),
    chance(0.5) ? between(0.02, 0.14) : 0,
    between(-0.15, 0.35),
  ];
  const [stucco, stuccoScale] = [scaled(0.004, 0.1), scaled(25, 90)];
  const gloss = chance(0.25) ? scaled(0.05, 0.5) : 0;
  const reflectedLevel = brightness(reflected, 8256) + 1e-6;
  const tier = chance(0.25)
    ? [{ ...anyFitting(around(1), around(1), between(0.6, 1.6), chance(0.5)), color: anyColor(), glow: 0 }]
    : [];
  const [boards, isTiled] = [chance(0.12) ? scaled(1.2, 7) : 0, chance(0.5)];
  const pleats = chance(0.3) ? between(0.1, 0.5) : 0;
  const overhead = [...tier, ...lamps];
  const seam = (at: number) =>
    1 - 0.35 * ramp(0.025 * boards, 0, Math.abs(at * boards - Math.round(at * boards)));

  return paint((x, y, pixel) => {
    const ray = lens(x, y);
    const toSide = (ray[0] > 0 ? east : -west) / ray[0];
    const toEnd = (ray[2] > 0 ? north : -south) / ray[2];
    const toWall = Math.min(toSide, toEnd);
    const distance = ray[1] > 0 ? Math.min(toWall, top / ray[1]) : toWall;
    const across = ray[0] * distance;
    const up = ray[1] * distance;
    const along = ray[2] * distance;
    const belowCeiling = top - ray[1] * toWall;
    const onWall = clamp(0.5 + belowCeiling / (2 * EDGE));
    const run = toSide < toEnd ? along : across;

    let color = ceiling;
    if (onWall < 1) {
      if (boards) color = shade(color, seam(across) * (isTiled ? seam(along) : 1));
      color = fitted(color, overhead, across, along);
      if (gloss)
        color = mix(
          color,
          shade(colorAt(reflected, pixel), 1.5 / (reflectedLevel + brightness(reflected, pixel))),
          gloss,
        );
    }
    if (onWall > 0) {
      const wall = toSide < toEnd ? Number(ray[0] > 0) : 2 + Number(ray[2] > 0);
      const moulding = shade(ceiling, 1 + 0.25 * noise(belowCeiling * 50, 0));
      const covering = shade(walls, wallLights[wall]! * (wall % 3 ? 1 : 1 + pleats * noise(run * 18, up)));
      color = mix(
        color,
        belowCeiling < cornice ? moulding : fitted(covering, hangings[wall]!, run, up),
        onWall,
      );
    }

    const toCorner = onWall
      ? belowCeiling
      : Math.min(east - across, west + across, north - along, south + along);
    const light =
      ambient + 1 / (0.3 + (across - bulb[0]) ** 2 + (up - bulb[1]) ** 2 + (along - bulb[2]) ** 2);
    const roughness =
      stucco * noise((onWall ? run : across) * stuccoScale, (onWall ? up : along) * stuccoScale);
    return shade(color, light * (1 - corners * ramp(0.5, 0, toCorner) ** 2) * (1 + roughness));
  });
}
