import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useAvatarUri } from '../queries/media';
import { fills, radius } from '../theme/tokens';
import { avatarFacets } from './avatar-facets';

const SIDES = { tiny: 20, small: 32, medium: 44, large: 72, huge: 96 };

interface AvatarProps {
  /** An account's or a group's id. Inside a group pass the seat's, which reveals no account. */
  id: string;
  /** The person's photo, if they have one. */
  avatarId?: string | null;
  size?: keyof typeof SIDES;
}

export const Avatar = memo(function Avatar({ id, avatarId, size = 'medium' }: AvatarProps) {
  const uri = useAvatarUri(id, avatarId);
  const side = SIDES[size];
  const artSide = 2 * Math.round(side * 0.3);
  return (
    <View aria-hidden style={[styles.tile, { width: side, height: side }]}>
      <Svg width={artSide} height={artSide} viewBox="0 0 2 2">
        {avatarFacets(id).map((facet) => (
          <Polygon key={facet.points} {...facet} />
        ))}
      </Svg>
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.m,
    backgroundColor: fills.pine,
  },
});
