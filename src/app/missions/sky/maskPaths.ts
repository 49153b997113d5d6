import { MASK_SIDE } from '@/domain/missions/sky/skyReading';

// prettier-ignore
const CORNERS = [[0, 0], [1, 0], [1, 1], [0, 1]] as const;

/** SVG paths, one unit to a cell: all that is not sky, and the skyline. Marching squares round off the cells' steps. */
export function maskPaths(mask: readonly boolean[]): { ground: string; skyline: string } {
  const inside = (at: number) => Math.min(MASK_SIDE - 1, Math.max(0, at));
  let ground = '';
  let skyline = '';

  for (let row = -1; row < MASK_SIDE; row++) {
    for (let column = -1; column < MASK_SIDE; column++) {
      const corners = CORNERS.map(([right, down]) => ({
        x: column + right + 0.5,
        y: row + down + 0.5,
        isSky: mask[inside(row + down) * MASK_SIDE + inside(column + right)],
      }));
      const first = corners.findIndex(({ isSky }) => !isSky);
      if (first < 0) continue;

      const outline: string[] = [];
      for (let turn = first; turn < first + 4; turn++) {
        const from = corners[turn % 4]!;
        const to = corners[(turn + 1) % 4]!;
        if (!from.isSky) outline.push(`${from.x} ${from.y}`);
        if (from.isSky === to.isSky) continue;
        const crossing = `${(from.x + to.x) / 2} ${(from.y + to.y) / 2}`;
        outline.push(crossing);
        skyline += (to.isSky ? 'M' : 'L') + crossing;
      }
      ground += `M${outline.join('L')}Z`;
    }
  }
  return { ground, skyline };
}
