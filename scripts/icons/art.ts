import { colors } from '@/constants/theme';

/** Everything is drawn on a square of 1024 units. */
export const svg = (...layers: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${layers.join('')}</svg>`;

export const scaled = (scale: number, ...layers: string[]): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${layers.join('')}</g>`;

const SUN = { x: 512, y: 610, radius: 226 };

const rays = (paint: string): string =>
  [-72, -36, 0, 36, 72]
    .map(
      (angle) =>
        `<rect x="${SUN.x - 26}" y="${SUN.y - 396}" width="52" height="118" rx="26" fill="${paint}"
           transform="rotate(${angle} ${SUN.x} ${SUN.y})"/>`,
    )
    .join('');

const disc = (paint: string): string =>
  `<circle cx="${SUN.x}" cy="${SUN.y}" r="${SUN.radius}" fill="${paint}"/>`;

const tick = (paint: string): string =>
  `<path d="M416 570l68 68l128-138" fill="none" stroke="${paint}" stroke-width="56"
     stroke-linecap="round" stroke-linejoin="round"/>`;

const SUNLIGHT = `
  <linearGradient id="sunlight" x2="0" y2="1">
    <stop stop-color="#FFEBA8"/><stop offset=".45" stop-color="${colors.sun}"/>
    <stop offset="1" stop-color="${colors.morning}"/>
  </linearGradient>`;

/** The sky and the hills run past the square, because an adaptive icon shows them scaled down. */
export const SKY = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-60" y2="820">
    <stop stop-color="${colors.night}"/><stop offset=".38" stop-color="${colors.dusk}"/>
    <stop offset=".74" stop-color="${colors.dawn}"/><stop offset="1" stop-color="${colors.morning}"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset=".35" stop-color="${colors.morning}" stop-opacity=".6"/>
    <stop offset="1" stop-color="${colors.dawn}" stop-opacity="0"/>
  </radialGradient>
  <rect x="-400" y="-400" width="1824" height="1824" fill="url(#sky)"/>
  <circle cx="${SUN.x}" cy="${SUN.y + 40}" r="500" fill="url(#glow)"/>`;

export const SUNRISE = `
  ${SUNLIGHT}${rays(colors.sun)}${disc('url(#sunlight)')}${tick(colors.dusk)}
  <path d="M-400 820C-200 820-20 700 200 704S600 800 820 760 1200 680 1424 720V1424H-400Z" fill="${colors.farHill}"/>
  <path d="M-400 800C-100 800 60 900 300 872S640 786 820 796 1200 900 1424 880V1424H-400Z" fill="${colors.nearHill}"/>`;

/** The sun on a level horizon with its tick cut out, for places that keep only an image's outline. */
const mark = (paint: string, discPaint: string): string => `
  <mask id="risen"><rect width="1024" height="716" fill="#FFF"/>${tick('#000')}</mask>
  ${rays(paint)}<g mask="url(#risen)">${disc(discPaint)}</g>
  <rect x="130" y="756" width="764" height="52" rx="26" fill="${paint}"/>`;

export const WHITE_MARK = mark(colors.text, colors.text);
export const GOLD_MARK = SUNLIGHT + mark(colors.sun, 'url(#sunlight)');
