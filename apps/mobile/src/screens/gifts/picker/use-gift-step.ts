import { useNavigation } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { maySend } from '@waxwing/shared/wallet/gift-items';
import { noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/Button';
import { useMessenger } from '../../../hooks/services';
import { useMyTier } from '../../../queries/billing';
import { giftName } from '../gift-words';
import { useGiftDraft } from './gift-draft';
import type { Checkout } from './use-checkout';

/** The main button leads to whatever the gift still needs, and then sends it. */
export function useGiftStep(chat: ConversationRef, checkout: Checkout): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wallet } = useMessenger();
  const tier = useMyTier();
  const { item, recipient, note } = useGiftDraft();

  if (!item) return { label: t('gifts.chooseGift'), disabled: true, onPress: noop };
  if (!maySend(tier, item))
    return { label: t('gifts.unlock'), onPress: () => navigation.navigate('Membership') };
  if (chat.kind === 'group' && !recipient) {
    return {
      label: t('gifts.chooseMember'),
      onPress: () => navigation.navigate('GiftRecipient', { groupId: chat.id }),
    };
  }
  const send = () => wallet.sendGift(chat, { item, seatId: recipient?.seatId, note });
  return {
    label: t('gifts.send', { gift: giftName(t, item.id), count: item.coinCost }),
    onPress: () => checkout.pay(item.coinCost, send),
  };
}
