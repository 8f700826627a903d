import { GIFT_ITEMS, maySend, type GiftItem } from '@waxwing/shared/wallet/gift-items';
import { chunk } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TierBadge } from '../../../brand/TierBadge';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { usePlatform } from '../../../hooks/services';
import { useMyTier } from '../../../queries/billing';
import { ThemeContext, themedStyles } from '../../../theme/theme';
import { fills, size, space, themes } from '../../../theme/tokens';
import { Coins } from '../../wallet/Coins';
import { GiftArt } from '../art/GiftArt';
import { giftName } from '../gift-words';
import { changeGiftDraft, useGiftDraft } from './gift-draft';

const ROWS = chunk(GIFT_ITEMS, 3);

export const GiftGrid = memo(function GiftGrid() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('gifts.title')} style={styles.grid}>
      {ROWS.map((items, row) => (
        <View key={row} style={styles.row}>
          {items.map((item) => (
            <GiftTile key={item.id} item={item} />
          ))}
        </View>
      ))}
    </View>
  );
});

function GiftTile({ item }: { item: GiftItem }) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const styles = useStyles();
  const isChosen = useGiftDraft((draft) => draft.item === item);
  const isReserved = !maySend(useMyTier(), item);
  const gift = giftName(t, item.id);

  function choose() {
    haptics.play('tap');
    changeGiftDraft({ item });
  }

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={t(isReserved ? 'gifts.reservedChoice' : 'gifts.choice', {
        gift,
        count: item.coinCost,
      })}
      onPress={choose}
      pressedColor={fills.pine}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <ThemeContext value={themes.stage}>
        <GiftArt giftItemId={item.id} size={56} />
        <Text variant="strong" centered style={styles.name}>
          {gift}
        </Text>
        <Coins amount={item.coinCost} variant="caption" tone="quiet" />
        {item.tier && (
          <View style={styles.badge}>
            <TierBadge tier={item.tier} />
          </View>
        )}
      </ThemeContext>
      {isChosen && <View style={styles.frame} />}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.xs },
  row: { flexDirection: 'row', gap: space.s },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.m,
    borderWidth: size.hairline,
    borderColor: theme.isDark ? theme.hairline : fills.ink,
    backgroundColor: theme.isDark ? theme.surface : fills.ink,
  },
  chosen: { backgroundColor: fills.pine },
  frame: { position: 'absolute', inset: -size.hairline, borderWidth: 3, borderColor: fills.accent },
  name: { marginTop: space.s },
  // At full size, the longest is as wide as a tile of the narrowest phone.
  badge: { marginTop: space.s, transform: [{ scale: 0.88 }] },
}));
