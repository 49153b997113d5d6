import sharp from 'sharp';

export interface Shot {
  caption: string;
  picture: Buffer;
}

const SHEET = { width: 2700, height: 2000 };
const GAP = 14;
const CAPTION = 30;

/** Lays pictures of one size out under their names, on as many numbered sheets as they need. */
export async function writeContactSheets(
  shots: Shot[],
  { width, height }: { width: number; height: number },
  stem: string,
): Promise<void> {
  const cell = { width: width + GAP, height: height + CAPTION + GAP };
  const columns = Math.min(shots.length, Math.floor(SHEET.width / cell.width));
  const perSheet = columns * Math.floor(SHEET.height / cell.height);

  for (let sheet = 0; sheet * perSheet < shots.length; sheet++) {
    const placed = shots.slice(sheet * perSheet, (sheet + 1) * perSheet).map((shot, index) => ({
      ...shot,
      left: GAP + (index % columns) * cell.width,
      top: CAPTION + Math.floor(index / columns) * cell.height,
    }));
    const captions = placed.map(
      ({ caption, left, top }) => `<text x="${left}" y="${top - 8}">${caption}</text>`,
    );
    const paper = `<svg width="${GAP + columns * cell.width}" height="${Math.ceil(placed.length / columns) * cell.height}">
      <rect width="100%" height="100%" fill="#55555C"/>
      <g fill="#FFF" font-family="sans-serif" font-size="18">${captions.join('')}</g>
    </svg>`;
    await sharp(Buffer.from(paper))
      .composite(placed.map(({ picture, left, top }) => ({ input: picture, left, top })))
      .jpeg({ quality: 88 })
      .toFile(`${stem}-${String(sheet + 1).padStart(2, '0')}.jpg`);
  }
}
