import type { Badge } from '@waxwing/shared/billing/tiers';
import { StyleSheet, View } from 'react-native';
import { TierBadge } from '../brand/TierBadge';
import { useTier } from '../hooks/use-tier';
import { space } from '../theme/tokens';
import { Text, type TextProps } from './Text';

export interface PersonNameProps extends Omit<TextProps, 'children' | 'style'> {
  person: Badge & { nickname: string };
  badge?: 'full' | 'compact' | 'none';
}

/** A name that stands alone, with a member's colour and badge. Only a title takes a second line. */
export function PersonName({
  person,
  badge = 'full',
  variant = 'strong',
  ...text
}: PersonNameProps) {
  const tier = useTier(person);
  const paidTier = tier === 'none' ? undefined : tier;
  const isTitle = variant === 'title';
  return (
    <View style={[styles.line, isTitle && styles.wrapping, text.centered && styles.centered]}>
      <Text
        variant={variant}
        tone={paidTier}
        numberOfLines={isTitle ? 2 : 1}
        style={styles.name}
        {...text}
      >
        {person.nickname}
      </Text>
      {paidTier && badge !== 'none' && <TierBadge tier={paidTier} compact={badge === 'compact'} />}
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
  centered: { justifyContent: 'center' },
  name: { flexShrink: 1 },
});
