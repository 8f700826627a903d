import Svg, { Path } from 'react-native-svg';
import { drawingOf, LUCKY_BAG } from './drawings';
import type { Facet } from './facets';

export function Drawing({ facets, size }: { facets: Facet[]; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {facets.map(([fill, outline]) => (
        <Path key={outline} fill={fill} d={outline} />
      ))}
    </Svg>
  );
}

export function GiftArt({ giftItemId, size }: { giftItemId: string; size: number }) {
  return <Drawing facets={drawingOf(giftItemId)} size={size} />;
}

export function BagArt({ size }: { size: number }) {
  return <Drawing facets={LUCKY_BAG} size={size} />;
}
