/** Turns the photos credited in docs/sky.md into labelled pictures for train.py. */
import { createHash } from 'node:crypto';
import { appendFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';
import * as z from 'zod/mini';

import { develop, type Film, maskOf } from './develop';
import { anyColor, between, chance, offWhite, oneOf, scaled } from './dice';
import { drawCloth, drawSurface } from './drawn/cloth';
import { underOvercast } from './drawn/overcast';
import { drawRoom } from './drawn/room';
import { throughWindow } from './drawn/window';
import { labelPanorama, labelSkyPhoto } from './labels';
import { withoutLookalikes } from './lookalikes';
import { readPanorama, viewOf } from './panorama';
import { anyCrop, type Raster, readPhoto } from './raster';

const FOLDERS = ['indoors', 'outdoors', 'skies', 'materials', 'measuring', 'out'] as const;
type Folders = Record<(typeof FOLDERS)[number], string>;
type Save = (kind: string, source: string, picture: Raster, film: Film) => Promise<void>;

/** Poly Haven files these among its interiors. */
const OPEN_TO_THE_SKY = /alte_veste_station|glasshouse_interior|paul_lobe_haus|sundowner_deck/;
const AT_NIGHT = /night|moon|kloppenheim_0[247]/;

const filesIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .sort()
    .map((file) => join(folder, file));

/** Panoramas of one place share their first word, and must fall on the same side of the split. */
const placeOf = (file: string): string => basename(file).split('_')[0]!;

const indoorFilm = (balance: number): Film => ({
  exposure: chance(0.2) ? scaled(0.02, 0.15) : between(0.15, 0.85),
  balance,
  tint: chance(0.1) ? anyColor() : chance(0.6) ? offWhite() : undefined,
  grain: 4,
});

/** Writes each kind of picture to its own pair of files. One source in ten is kept for validation. */
function saveTo(folder: string): Save {
  mkdirSync(folder, { recursive: true });
  const begun = new Set<string>();
  return async (kind, source, picture, film) => {
    const split = createHash('sha256').update(source).digest().readUInt32BE() % 10 ? 'train' : 'validation';
    const file = join(folder, `${kind}.${split}`);
    (begun.has(file) ? appendFileSync : writeFileSync)(
      file,
      Buffer.concat([await develop(picture, film), maskOf(picture)]),
    );
    begun.add(file);
  };
}

/** Returns a few of the views, to be reflected in windows and glossy ceilings. */
async function saveIndoors({ indoors }: Folders, save: Save): Promise<Raster[]> {
  const rooms: Raster[] = [];
  const files = filesIn(indoors, /\.hdr$/).filter((file) => !OPEN_TO_THE_SKY.test(file));
  for (const file of files) {
    const panorama = readPanorama(file);
    for (let view = 0; view < 80; view++) {
      const picture = viewOf(panorama, chance(0.5) ? between(15, 90) : between(-40, 20), scaled(20, 100));
      if (view < 5) rooms.push(picture);
      await save('indoors', placeOf(file), picture, indoorFilm(between(0, 1)));
    }
  }
  console.log(`${files.length} indoor panoramas`);
  return rooms;
}

async function saveOutdoors({ outdoors }: Folders, rooms: Raster[], save: Save): Promise<void> {
  let used = 0;
  for (const file of filesIn(outdoors, /\.hdr$/).filter((name) => !AT_NIGHT.test(name))) {
    const panorama = readPanorama(file);
    if (!labelPanorama(panorama)) continue;
    used++;
    // Below the horizon, a "pure sky" holds a mirror image of the sky and no ground.
    const lowest = file.includes('puresky') ? 48 : -20;
    for (let view = 0; view < 24; view++) {
      const seen = viewOf(panorama, between(lowest, chance(0.75) ? lowest + 55 : 90), between(42, 80));
      const picture = chance(0.2) ? underOvercast(seen) : seen;
      const film = { exposure: scaled(0.13, 0.9), balance: between(0, 0.2), grain: 2.5 };
      if (chance(0.25)) await save('windows', placeOf(file), throughWindow(picture, oneOf(rooms)), film);
      else await save('outdoors', placeOf(file), picture, film);
    }
  }
  console.log(`${used} daylit outdoor panoramas`);
}

async function saveSkies({ skies, measuring }: Folders, rooms: Raster[], save: Save): Promise<void> {
  const all = filesIn(skies, /\.jpe?g$/i);
  const measured = z
    .array(z.object({ file: z.string(), source: z.string() }))
    .parse(JSON.parse(readFileSync(join(measuring, 'labels.json'), 'utf8')));
  const names = new Set(measured.map(({ source }) => basename(source)));
  const originals = all.filter((file) => names.has(basename(file)));
  const files = await withoutLookalikes(all, [
    ...originals,
    ...measured.map(({ file }) => join(measuring, file)),
  ]);
  console.log(
    `${files.length} of ${all.length} sky photos, leaving out ${originals.length} measured and their lookalikes`,
  );

  for (const file of files) {
    const photo = await readPhoto(file, 176);
    labelSkyPhoto(photo);
    for (let crop = 0; crop < 4; crop++) {
      const picture = anyCrop(photo, 0.55);
      if (chance(0.1))
        await save('windows', basename(file), throughWindow(picture, oneOf(rooms)), { grain: 2 });
      else await save('skies', basename(file), picture, { grain: 2 });
    }
  }
}

async function saveSurfaces({ materials }: Folders, rooms: Raster[], save: Save): Promise<void> {
  const files = filesIn(materials, /\.jpe?g$/i);
  for (const file of files) {
    const material = await readPhoto(file, 320);
    for (let crop = 0; crop < 12; crop++) {
      await save('materials', basename(file), drawSurface(anyCrop(material, 0.3)), indoorFilm(0));
    }
  }
  console.log(`${files.length} materials`);
  for (let index = 0; index < 6000; index++) {
    await save('rooms', `room ${index}`, drawRoom(oneOf(rooms)), indoorFilm(between(0, 0.4)));
    if (index % 5 < 2) await save('cloth', `cloth ${index}`, drawCloth(), indoorFilm(between(0, 0.3)));
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: Object.fromEntries(FOLDERS.map((name) => [name, { type: 'string' }])),
  });
  const { data: folders } = z.record(z.enum(FOLDERS), z.string()).safeParse({ ...values });
  if (!folders)
    throw new Error(`Usage: npm run sky:prepare -- ${FOLDERS.map((name) => `--${name} DIR`).join(' ')}`);

  sharp.concurrency(1);
  const save = saveTo(folders.out);
  const rooms = await saveIndoors(folders, save);
  await saveOutdoors(folders, rooms, save);
  await saveSkies(folders, rooms, save);
  await saveSurfaces(folders, rooms, save);
}

void main();
