import { range } from 'es-toolkit';
import Svg, { G, Path } from 'react-native-svg';
import { paints } from '../gifts/art/facets';

/** The coins in each row, from the top, for the packs from the smallest to the largest. */
const PILES = [[1], [2], [1, 2], [2, 3], [1, 2, 3], [2, 3, 4]];

const RADIUS = 11;
const STEP = RADIUS + 1;

export function CoinPile({ rank }: { rank: number }) {
  const rows = PILES[Math.min(rank, PILES.length - 1)] ?? [];
  const places = rows.flatMap((count, row) =>
    range(count).map(
      (column) => `${(2 * column - count + 1) * STEP} ${(row - (rows.length - 1) / 2) * STEP}`,
    ),
  );
  return (
    <Svg width={80} height={40} viewBox="-48 -24 96 48" aria-hidden>
      {places.map((place) => (
        <G key={place} transform={`translate(${place})`}>
          <Path d={`M0 -${RADIUS} ${RADIUS} 0 0 ${RADIUS} -${RADIUS} 0Z`} fill={paints.gold} />
          <Path d={`M0 -${RADIUS} ${RADIUS} 0 0 ${RADIUS}Z`} fill={paints.goldShade} />
        </G>
      ))}
    </Svg>
  );
}
