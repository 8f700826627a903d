import { isRefusal } from '@waxwing/shared/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/use-action';
import { discardGiftDraft, useGiftDraft } from './gift-draft';

export type Checkout = ReturnType<typeof useCheckout>;

/** Paying for what is in the picker. Only the server decides whether the coins suffice. */
export function useCheckout() {
  const { t } = useTranslation();
  const [cost, setCost] = useState(0);
  const { run, busy, error, cause, reset } = useAction((send: () => Promise<void>) => send(), {
    inline: useGiftDraft(({ isOpen }) => isOpen),
    onSuccess: discardGiftDraft,
  });
  return {
    pay(coins: number, send: () => Promise<void>) {
      setCost(coins);
      run(send);
    },
    busy,
    reset,
    error: isRefusal(cause, 'UNREACHABLE') ? t('gifts.unanswered') : error,
    unaffordable: isRefusal(cause, 'NOT_ENOUGH_COINS') ? cost : undefined,
  };
}
