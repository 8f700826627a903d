import type { Plan } from '@waxwing/shared/billing/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TierBadge } from '../../brand/TierBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Priced } from '../../queries/billing';
import { space } from '../../theme/tokens';
import { Offer } from './Offer';

interface PlanOfferProps {
  plan: Priced<Plan>;
  selected: boolean;
  /** It is the plan that I have. */
  held: boolean;
  onPress: () => void;
}

export function PlanOffer({ plan, selected, held, onPress }: PlanOfferProps) {
  const { t } = useTranslation();
  return (
    <Offer selected={selected} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="strong">{t(`shop.tiers.${plan.tier}`)}</Text>
          <TierBadge tier={plan.tier} />
        </View>
        <Text variant="caption" tone="quiet">
          {t('shop.membership.months', { count: plan.months })}
        </Text>
      </View>
      {held && (
        <Icon name="check" size={18} tone="accent" label={t('shop.membership.currentPlan')} />
      )}
      <Text variant="subtitle">{plan.price}</Text>
    </Offer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});
