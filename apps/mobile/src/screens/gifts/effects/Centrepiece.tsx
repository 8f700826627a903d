import { Group, Path } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';
import { interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { paints, type Facet } from '../art/facets';
import type { Choreography } from './choreography';

export interface Timed {
  /** From 0 to 1 over the whole effect. */
  progress: SharedValue<number>;
}

/** The point of the effect at which the drawing is whole. */
export const ASSEMBLED = 0.24;

/** Each turn by it points where no earlier one did. */
export const GOLDEN_ANGLE = 2.39996;

const RAY_COUNT = 12;
const RAYS = range(RAY_COUNT)
  .map((ray) => {
    const corner = (turn: number) => {
      const angle = (2 * Math.PI * turn) / RAY_COUNT;
      return `${400 * Math.cos(angle)} ${400 * Math.sin(angle)}`;
    };
    return `M0 0L${corner(ray)} ${corner(ray + 0.45)}z`;
  })
  .join('');

function FlyingFacet({
  facet: [fill, outline],
  index,
  progress,
}: Timed & { facet: Facet; index: number }) {
  const transform = useDerivedValue(() => {
    const away = interpolate(progress.value, [0, ASSEMBLED], [1, 0], 'clamp') ** 3;
    const angle = index * GOLDEN_ANGLE;
    return [
      { translateX: 140 * away * Math.cos(angle) },
      { translateY: 140 * away * Math.sin(angle) },
      { rotate: (index % 2 ? 2 : -2) * away },
      { translateX: -50 },
      { translateY: -50 },
    ];
  });
  return (
    <Group transform={transform}>
      <Path path={outline} color={fill} />
    </Group>
  );
}

export function Rays({ progress }: Timed) {
  const transform = useDerivedValue(() => [
    { rotate: 0.5 * progress.value },
    { scale: interpolate(progress.value, [0.6 * ASSEMBLED, 1.6 * ASSEMBLED], [0, 1], 'clamp') },
  ]);
  return (
    <Group transform={transform}>
      <Path path={RAYS} color={paints.pine} opacity={0.7} />
    </Group>
  );
}

/** A drawing whose facets fly together, and which then makes its gesture. */
export function Centrepiece({ facets, gesture, progress }: Timed & Choreography) {
  const transform = useDerivedValue(() => {
    const time = interpolate(progress.value, [ASSEMBLED, 1], [0, 1], 'clamp');
    const wave = (cycles: number) => Math.sin(2 * Math.PI * cycles * time);
    switch (gesture) {
      case 'sway':
        return [{ rotate: 0.1 * wave(1.5) }];
      case 'beat':
        return [{ scale: 1 + 0.12 * Math.max(wave(3), 0) }];
      case 'shake':
        return [{ rotate: 0.25 * wave(7) * (1 - time) ** 4 }];
      case 'soar':
        return [{ translateY: -12 * time - 260 * time ** 7 }, { rotate: 0.05 * wave(2) }];
    }
  });
  return (
    <Group transform={transform}>
      {facets.map((facet, index) => (
        <FlyingFacet key={index} facet={facet} index={index} progress={progress} />
      ))}
    </Group>
  );
}
