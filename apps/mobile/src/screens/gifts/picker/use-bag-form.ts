import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { checkBagCoins, checkShares } from '@waxwing/shared/wallet/bag';
import { MAX_BAG_SHARES } from '@waxwing/shared/wallet/limits';
import { parseAmount } from '@waxwing/shared/wallet/typed-amount';
import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessenger } from '../../../hooks/services';
import { describeError } from '../../../i18n/describe-error';
import { useGroupOf } from '../../../queries/groups';
import { useGiftDraft } from './gift-draft';
import type { Checkout } from './use-checkout';

/** The phone's own, since people type numbers in their way whatever language the app speaks. */
const DECIMAL_MARK = (1.5).toLocaleString().replace(/\p{Nd}/gu, '');

export type BagForm = ReturnType<typeof useBagForm>;

export function useBagForm(chat: ConversationRef, checkout: Checkout) {
  const { t } = useTranslation();
  const { wallet } = useMessenger();
  const { typedTotal, typedShares, note } = useGiftDraft();
  const memberCount = useGroupOf(chat).data?.memberCount ?? 1;
  const [wasTried, setTried] = useState(false);

  const [sharesFault, shares] = attempt(() =>
    checkShares(parseAmount(typedShares, DECIMAL_MARK), memberCount),
  );
  const [totalFault, totalCoins] = attempt(() =>
    checkBagCoins(parseAmount(typedTotal, DECIMAL_MARK), shares ?? 1),
  );
  const describe = (fault: unknown) => (wasTried && fault ? describeError(t, fault) : undefined);

  function submit() {
    setTried(true);
    if (!totalCoins || !shares) return;
    checkout.pay(totalCoins, () => wallet.sendBag(chat.id, { totalCoins, shares, note }));
  }

  return {
    step: {
      label: totalCoins ? t('bags.sendFor', { count: totalCoins }) : t('bags.send'),
      onPress: submit,
    },
    mostShares: Math.min(memberCount, MAX_BAG_SHARES),
    totalError: describe(totalFault),
    sharesError: describe(sharesFault),
    reset: () => setTried(false),
  };
}
