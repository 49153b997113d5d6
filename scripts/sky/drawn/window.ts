import { clamp, mix, noise, shade } from '../../../dev/sky/shading';
import { anyColor, around, between, chance, offWhite, scaled, several } from '../dice';
import { brightness, colorAt, eachPixel, quantile, type Raster, setColor } from '../raster';

const levelOf = (picture: Raster): number =>
  quantile(
    Array.from({ length: 160 }, (_, spot) => brightness(picture, spot * 101)),
    0.7,
  ) + 1e-6;

/** Puts a view behind glass: a frame, glazing bars, perhaps blinds or a curtain, and the room's reflection. */
export function throughWindow(view: Raster, room: Raster): Raster {
  const daylight = levelOf(view);
  const indoorLight = daylight * scaled(0.04, 0.8);
  const roomGain = indoorLight / levelOf(room);
  const frame = shade(offWhite(), indoorLight * scaled(0.3, 2));
  const curtain = chance(0.4) ? shade(anyColor(), indoorLight * 1.5) : null;
  const [halfWidth, halfHeight] = [between(0.28, 0.65), between(0.33, 0.7)];
  const [shiftX, shiftY, lean, turn, tip] = [
    around(0.12),
    around(0.12),
    around(0.15),
    around(0.4),
    around(0.4),
  ];
  const frameWidth = between(0.02, 0.09);
  const barWidth = scaled(0.005, 0.04);
  const uprights = several(0, 2, () => around(0.3));
  const rails = several(0, 2, () => around(0.35));
  const slats = chance(0.1) ? between(8, 20) : 0;
  const reflection = chance(0.5) ? between(0, 0.12) : 0;

  eachPixel((x, y, pixel) => {
    const depth = 1 + turn * x + tip * y;
    const across = (x + lean * y) / depth - shiftX;
    const down = (y - lean * x) / depth - shiftY;
    const outside = Math.max(Math.abs(across) - halfWidth, Math.abs(down) - halfHeight);
    let solid = outside;
    for (const at of uprights) solid = Math.max(solid, barWidth - Math.abs(across - at));
    for (const at of rails) solid = Math.max(solid, barWidth - Math.abs(down - at));
    if (slats) solid = Math.max(solid, (0.1 - Math.abs(down * slats - Math.round(down * slats))) / slats);

    const inside = shade(
      colorAt(room, pixel),
      Math.min(roomGain, daylight / (brightness(room, pixel) + 1e-6)),
    );
    const beside = curtain ? shade(curtain, 1 + 0.6 * noise(across * 35, down * 2)) : inside;
    const near = outside > frameWidth ? beside : shade(frame, 1 + 0.5 * noise(solid * 70, 0));
    const cover = clamp(0.5 + solid * 100);
    setColor(view, pixel, mix(mix(colorAt(view, pixel), inside, reflection), near, cover));
    view.data[pixel * 4 + 3] = cover === 1 ? 0 : view.data[pixel * 4 + 3]! * (1 - cover);
  });
  return view;
}
