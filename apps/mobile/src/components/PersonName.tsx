import type { Badge } from '@waxwing/shared/billing/tiers';
import { StyleSheet, View } from 'react-native';
import { TierBadge } from '../brand/TierBadge';
import { useTier } from '../hooks/use-tier';
import { space } from '../theme/tokens';
import { Text, type TextProps } from './Text';

interface PersonNameProps extends Omit<TextProps, 'children' | 'style'> {
  person: Badge & { nickname: string };
}

/** A name that stands alone, with a member's colour and badge. It keeps to the start of one line. */
export function PersonName({ person, variant = 'strong', ...text }: PersonNameProps) {
  const tier = useTier(person);
  const paidTier = tier === 'none' ? undefined : tier;
  return (
    <View style={[styles.line, variant === 'title' && styles.wrapping]}>
      <Text variant={variant} tone={paidTier} numberOfLines={1} style={styles.name} {...text}>
        {person.nickname}
      </Text>
      {paidTier && <TierBadge tier={paidTier} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.s,
    flexShrink: 1,
    maxWidth: '100%',
  },
  // In a title, the badge moves down before it would cut the name short.
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  name: { flexShrink: 1 },
});
