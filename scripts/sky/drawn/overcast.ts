import { billows, type Color, mix, shade } from '../../../dev/sky/shading';
import { around, between, scaled } from '../dice';
import { brightness, colorAt, eachPixel, type Raster, setColor } from '../raster';

/** Turns the sky as blank as a ceiling, wherever a roof or a treetop is there to tell the two apart. */
export function underOvercast(view: Raster): Raster {
  let ground = 0;
  let groundLight = 0;
  eachPixel((_x, _y, pixel) => {
    const solid = 1 - view.data[pixel * 4 + 3]!;
    ground += solid;
    groundLight += solid * brightness(view, pixel);
  });
  if (ground < 0.02 * view.width * view.height) return view;

  const coolness = between(-0.06, 0.12);
  const grey: Color = shade([1 - coolness, 1, 1 + coolness], (groundLight / ground) * scaled(2.5, 15));
  const [slant, mottle, origin] = [around(0.4), scaled(0.005, 0.15), between(0, 999)];
  eachPixel((x, y, pixel) => {
    const cloud = shade(grey, 1 + slant * y + mottle * billows(x * 3 + origin, y * 6, 3));
    setColor(view, pixel, mix(colorAt(view, pixel), cloud, view.data[pixel * 4 + 3]!));
  });
  return view;
}
