import { PLANS, type Plan } from '@waxwing/shared/billing/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { usePriced, useSubscription, type Priced } from '../../queries/billing';
import { space } from '../../theme/tokens';
import { LegalLinks } from '../about/LegalLinks';
import { GiftArt } from '../gifts/art/GiftArt';
import { Benefits } from './Benefits';
import { BuyButton } from './BuyButton';
import { OnSale } from './OnSale';
import { PlanOffer } from './PlanOffer';
import { RestoreButton } from './RestoreButton';
import { SubscriptionStatus } from './SubscriptionStatus';

const FIRST_CHOICE: Plan['id'] = 'svip_12m';

export function MembershipScreen() {
  const { t } = useTranslation();
  const { latest, running } = useSubscription();
  const plans = usePriced(PLANS);
  const [pickedId, pick] = useState<Plan['id']>();
  const chosenId = pickedId ?? latest?.productId ?? FIRST_CHOICE;
  const chosen = plans.data?.find(({ id }) => id === chosenId) ?? plans.data?.[0];

  return (
    <Screen
      stage
      padded
      header={<AppBar title={t('shop.membership.title')} />}
      footer={chosen && <Checkout plan={chosen} />}
    >
      {latest ? <SubscriptionStatus subscription={latest} /> : <Pitch />}
      {chosen && <Benefits tier={chosen.tier} />}
      <OnSale query={plans}>
        {(offered) => (
          <View role="radiogroup" style={styles.plans}>
            {offered.map((plan) => (
              <PlanOffer
                key={plan.id}
                plan={plan}
                selected={plan.id === chosen?.id}
                held={plan.id === running?.productId}
                onPress={() => pick(plan.id)}
              />
            ))}
          </View>
        )}
      </OnSale>
      <View style={styles.smallPrint}>
        <RestoreButton />
        <LegalLinks />
      </View>
    </Screen>
  );
}

function Pitch() {
  const { t } = useTranslation();
  return (
    <View style={styles.pitch}>
      <GiftArt giftItemId="crown" size={56} />
      <Text role="heading" variant="title" centered>
        {t('shop.membership.heading')}
      </Text>
      <Text variant="caption" tone="quiet" centered>
        {t('shop.membership.pitch')}
      </Text>
    </View>
  );
}

function Checkout({ plan }: { plan: Priced<Plan> }) {
  const { t } = useTranslation();
  const { shop } = useMessenger();
  const { running } = useSubscription();
  const isHeld = plan.id === running?.productId;
  const action = running ? 'changePlan' : 'subscribe';

  // A store starts a cheaper plan only when the present one runs out.
  async function thanksFor({ id }: Plan) {
    const hasBegun = (await shop.subscription())?.productId === id;
    return t(hasBegun ? 'shop.membership.subscribed' : 'shop.membership.changeBooked');
  }

  return (
    <>
      {!isHeld && (
        <Text variant="caption" tone="quiet" centered>
          {t(`shop.tiers.${plan.tier}`)} ·{' '}
          {t('shop.membership.terms', { price: plan.price, count: plan.months })}
        </Text>
      )}
      <BuyButton
        item={plan}
        label={t(`shop.membership.${action}`)}
        held={isHeld}
        holding={running?.productId}
        thanksFor={thanksFor}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: space.xs },
  plans: { gap: space.s },
  smallPrint: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
