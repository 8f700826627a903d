import { Group, Path } from '@shopify/react-native-skia';
import { range } from 'es-toolkit';
import { interpolate, useDerivedValue } from 'react-native-reanimated';
import { ASSEMBLED, GOLDEN_ANGLE, type Timed } from './Centrepiece';
import type { Choreography } from './choreography';

/** Enough to fill a screen, and few enough for an old phone to move on every frame. */
const SPECK_COUNT = 44;

/** From 0 to 1, evenly spread with no visible order, and the same on every render. */
const scatter = (index: number, seed: number) => (index * Math.sqrt(seed)) % 1;

function Speck({
  index,
  drift,
  speck,
  colors,
  progress,
}: Timed & Choreography & { index: number }) {
  const [across, along, weight] = [scatter(index, 2), scatter(index, 7), scatter(index, 13)];
  const transform = useDerivedValue(() => {
    const time = interpolate(
      progress.value,
      [drift === 'burst' ? ASSEMBLED : 0, 1],
      [0, 1],
      'clamp',
    );
    const reach = (60 + 110 * along) * (1 - (1 - time) ** 4);
    const travel = (drift === 'fall' ? 1 : -1) * (380 * along - 250 + (90 + 90 * weight) * time);
    const [translateX, translateY] =
      drift === 'burst'
        ? [
            reach * Math.cos(index * GOLDEN_ANGLE),
            reach * Math.sin(index * GOLDEN_ANGLE) + 110 * time ** 3,
          ]
        : [240 * (across - 0.5) + 8 * Math.sin(7 * time + index), travel];
    return [
      { translateX },
      { translateY },
      { rotate: 8 * (across - 0.5) * time },
      { scale: (0.5 + 0.7 * weight) * Math.min(8 * time, 1) },
    ];
  });
  return (
    <Group transform={transform}>
      <Path path={speck} color={colors[index % colors.length]} />
    </Group>
  );
}

export function Specks(props: Timed & Choreography) {
  return range(SPECK_COUNT).map((index) => <Speck key={index} index={index} {...props} />);
}
