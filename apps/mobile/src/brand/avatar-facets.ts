import { fills } from '../theme/tokens';

const { accent, cream, gold, jade } = fills;

const COLOUR_PAIRS = [
  [accent, cream],
  [accent, gold],
  [accent, jade],
  [jade, cream],
  [jade, gold],
  [gold, cream],
] as const;

/** Clockwise, so that these are both the cells of the grid and the corners of one cell. */
const SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
] as const;

/** Four triangles on a 2 × 2 grid: one of 3,072 drawings, chosen by a UUID's random first digits. */
export function avatarFacets(id: string) {
  const bits = Number.parseInt(id.slice(0, 8), 16);
  const colours = COLOUR_PAIRS[(bits >>> 9) % COLOUR_PAIRS.length];
  return SQUARE.map(([column, row], cell) => {
    const cutCorner = (bits >>> (cell * 2)) % SQUARE.length;
    const corners = SQUARE.filter((_, corner) => corner !== cutCorner);
    return {
      points: corners.map(([x, y]) => `${column + x},${row + y}`).join(' '),
      fill: colours?.[(cell + (bits >>> 8)) % 2],
    };
  });
}
