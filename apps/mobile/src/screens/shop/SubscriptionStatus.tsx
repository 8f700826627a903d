import { isRunning, type Subscription } from '@waxwing/shared/billing/endpoints';
import { findPlan } from '@waxwing/shared/billing/products';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useFormats } from '../../i18n/formats';
import { space } from '../../theme/tokens';

const MANAGEMENT_PAGES = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play: 'https://play.google.com/store/account/subscriptions',
};

const TONES = { active: 'quiet', grace: 'danger', expired: 'quiet', revoked: 'quiet' } as const;

function describe(t: TFunction, subscription: Subscription, date: string) {
  const { state, autoRenew, productId, nextProductId } = subscription;
  if (state !== 'active') return t(`shop.status.${state}`, { date });
  if (!autoRenew) return t('shop.status.ends', { date });
  const next = findPlan(nextProductId);
  if (!next || next.id === productId) return t('shop.status.renews', { date });
  const length = t('shop.membership.months', { count: next.months });
  return t('shop.status.changes', { tier: t(`shop.tiers.${next.tier}`), length, date });
}

export function SubscriptionStatus({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const { fullDate } = useFormats();
  const { state, tier, store, expiresAt } = subscription;
  const manage = useAction(() => Linking.openURL(MANAGEMENT_PAGES[store]));
  return (
    <View style={styles.status}>
      <Text variant="label" tone={TONES[state]}>
        {t(`shop.status.labels.${state}`)}
      </Text>
      <Text role="heading" variant="title" tone={isRunning(subscription) ? tier : 'text'}>
        {t(`shop.tiers.${tier}`)}
      </Text>
      <Text tone="quiet" centered>
        {describe(t, subscription, fullDate(expiresAt))}
      </Text>
      {(isRunning(subscription) || subscription.autoRenew) && (
        <View style={styles.action}>
          <Button
            compact
            variant="secondary"
            label={t('shop.membership.manage')}
            onPress={manage.run}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: space.xs },
  action: { paddingTop: space.s },
});
