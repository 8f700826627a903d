import { MAX_BAG_COINS } from '@waxwing/shared/wallet/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { fills, radius, space } from '../../../theme/tokens';
import { BagArt } from '../art/GiftArt';
import { changeGiftDraft, useGiftDraft } from './gift-draft';
import type { BagForm } from './use-bag-form';

export function BagFields({ mostShares, totalError, sharesError }: BagForm) {
  const { t } = useTranslation();
  const { typedTotal, typedShares } = useGiftDraft();
  return (
    <View style={styles.form}>
      <View style={styles.fields}>
        <View style={styles.column}>
          <TextField
            label={t('bags.total')}
            inputMode="numeric"
            hint={t('bags.upTo', { most: MAX_BAG_COINS })}
            error={totalError}
            value={typedTotal}
            onChangeText={(typed) => changeGiftDraft({ typedTotal: typed })}
          />
        </View>
        <View style={styles.column}>
          <TextField
            label={t('bags.shares')}
            inputMode="numeric"
            hint={t('bags.upTo', { most: mostShares })}
            error={sharesError}
            value={typedShares}
            onChangeText={(typed) => changeGiftDraft({ typedShares: typed })}
          />
        </View>
      </View>
      <SplitRule />
    </View>
  );
}

function SplitRule() {
  const { t } = useTranslation();
  return (
    <View style={styles.rule}>
      <View style={styles.emblem}>
        <BagArt size={36} />
      </View>
      <View style={[styles.column, styles.lines]}>
        <Text variant="strong">{t('bags.rule.title')}</Text>
        <Text variant="caption" tone="quiet">
          {t('bags.rule.draw')}
        </Text>
        <Text variant="caption" tone="quiet">
          {t('bags.rule.refund')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xl, paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.xs },
  fields: { flexDirection: 'row', gap: space.s },
  column: { flex: 1 },
  rule: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  emblem: { padding: space.s, borderRadius: radius.m, backgroundColor: fills.wax },
  lines: { gap: space.xs },
});
