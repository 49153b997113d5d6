import { type Color, mix, noise, ramp, shade, speckle } from '../../../dev/sky/shading';
import { anyColor, around, between, chance, oneOf, scaled } from '../dice';
import { colorAt, paint, type Raster } from '../raster';

type Print = (across: number, down: number) => number;

const PRINTS: Print[] = [
  (across) => ramp(-0.2, 0.2, Math.sin(across * 6)),
  (across, down) => (ramp(0, 0.3, Math.sin(across * 6)) + ramp(0, 0.3, Math.sin(down * 6))) / 2,
  (across, down) => ramp(0.5, 0.65, Math.sin(across * 4) * Math.sin(down * 4)),
  (across, down) => ramp(0.2, 0.35, noise(across * 2, down * 2)),
];

/** A duvet, sheet or curtain: creased, perhaps quilted or printed, and lit from one side. */
export function drawCloth(): Raster {
  const [ground, ink] = [anyColor(), anyColor()];
  const print = chance(0.35) ? oneOf(PRINTS) : null;
  const printScale = scaled(2, 14);
  const [origin, angle, foldScale, drape] = [
    between(0, 999),
    around(Math.PI),
    scaled(1.5, 7),
    scaled(0.12, 0.9),
  ];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [relief, wrinkles, weave] = [scaled(0.1, 0.6), between(0, 0.2), scaled(0.004, 0.08)];
  const quilt = chance(0.25) ? between(6, 20) : 0;
  const [lightX, lightY] = [0.008 * Math.cos(angle + around(1)), 0.008 * Math.sin(angle + around(1))];

  const heightAt = (x: number, y: number) => {
    const along = (y * cos - x * sin) * foldScale * drape + origin;
    const across = (x * cos + y * sin) * foldScale + 0.6 * noise(x * 2 + origin, y * 2);
    const stitched =
      quilt && 0.4 * Math.sqrt(Math.abs(Math.sin(x * quilt + across / 4) * Math.sin(y * quilt)));
    return (
      Math.abs(noise(across, along)) - wrinkles * Math.abs(noise(across * 3 + along, along * 3)) + stitched
    );
  };

  return paint((x, y, pixel) => {
    const height = heightAt(x, y);
    const slope = (heightAt(x + lightX, y + lightY) - height) / (0.008 * foldScale);
    const dye = print
      ? mix(ground, ink, print((x + height / 20) * printScale, (y + height / 20) * printScale))
      : ground;
    return shade(dye, Math.exp(relief * (slope + height)) * (1 + weave * speckle(pixel, Math.floor(origin))));
  });
}

/** A material seen close up under uneven light, half of the time painted over. */
export function drawSurface(material: Raster): Raster {
  const coat: Color | null = chance(0.5) ? anyColor() : null;
  const [slantX, slantY, thickness] = [around(1), around(1), scaled(0.02, 0.6)];
  return paint((x, y, pixel) => {
    const bare = colorAt(material, pixel);
    return shade(coat ? shade(coat, thickness + bare[1]) : bare, Math.exp(slantX * x + slantY * y));
  });
}
