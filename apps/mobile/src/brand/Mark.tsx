import Svg, { Path } from 'react-native-svg';
import { MARK_FACETS } from './mark-facets';

export function Mark({ size = 120 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {MARK_FACETS.map(({ part, fill, outline }) => (
        <Path key={part} fill={fill} d={outline} />
      ))}
    </Svg>
  );
}
