import { useIsFocused } from '@react-navigation/native';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { useMessenger } from '../../../hooks/services';
import { BagFields } from './BagFields';
import { changeGiftDraft, discardGiftDraft, useGiftDraft } from './gift-draft';
import { GiftGrid } from './GiftGrid';
import { PickerFooter } from './PickerFooter';
import { PickerHeader } from './PickerHeader';
import { Shortfall } from './Shortfall';
import { useBagForm } from './use-bag-form';
import { useCheckout } from './use-checkout';
import { useGiftStep } from './use-gift-step';

export function GiftPicker({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const { wallet } = useMessenger();
  const { isOpen, tab } = useGiftDraft();
  const checkout = useCheckout();
  const giftStep = useGiftStep(chat, checkout);
  const bagForm = useBagForm(chat, checkout);
  useEffect(() => discardGiftDraft, []);
  // An order whose answer was lost may prove to be filled, and must not be offered again.
  useEffect(() => wallet.onFilled(chat.id, discardGiftDraft), [wallet, chat.id]);

  const sheet = {
    visible: useIsFocused() && isOpen,
    onClose: () => changeGiftDraft({ isOpen: false }),
    onHidden() {
      if (!checkout.busy) checkout.reset();
      bagForm.reset();
    },
  };
  if (checkout.unaffordable) {
    return (
      <Sheet {...sheet} title={t('gifts.shortfall.title')}>
        <Shortfall cost={checkout.unaffordable} onDecline={checkout.reset} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      title={t('gifts.open')}
      header={<PickerHeader chat={chat} onSwitch={checkout.busy ? undefined : checkout.reset} />}
      footer={<PickerFooter step={tab === 'gifts' ? giftStep : bagForm.step} checkout={checkout} />}
    >
      {tab === 'gifts' ? <GiftGrid /> : <BagFields {...bagForm} />}
    </Sheet>
  );
}
