import { fills } from '../../../theme/tokens';

/** A flat shape on a 100 × 100 grid. A drawing lists them back to front, for a dark ground. */
export type Facet = readonly [fill: string, outline: string];

/** The fills, and the shades that turn a facet towards the light or away from it. */
export const paints = {
  ...fills,
  accentShade: fills.accentPressed,
  creamShade: '#CFC4AE',
  goldLight: '#F6DE9A',
  goldShade: '#C49632',
  jadeShade: '#438B7B',
  waxLight: '#DA5340',
  waxShade: '#8E2520',
} as const;

export const lozenge = (x: number, y: number, across: number, down = across) =>
  `M${x} ${y - down}l${across} ${down} ${-across} ${down} ${-across} ${-down}z`;

/** An octagon, which is as round as our art gets. */
export function bead(x: number, y: number, radius: number) {
  const cut = 0.586 * radius;
  const side = 2 * (radius - cut);
  return `M${x - side / 2} ${y - radius}h${side}l${cut} ${cut}v${side}l${-cut} ${cut}h${-side}l${-cut} ${-cut}v${-side}z`;
}

export function spark(x: number, y: number, radius: number) {
  const [thin, long] = [0.28 * radius, 0.72 * radius];
  const half = [thin, long, long, thin, -long, thin, -thin, long];
  return `M${x} ${y - radius}l${[...half, ...half.map((step) => -step)].join(' ')}z`;
}
