import type { Member } from '@waxwing/client/groups/members';
import type { GiftItem } from '@waxwing/shared/wallet/gift-items';
import { create } from 'zustand';

/** What the picker holds. It outlasts a visit to the list of members or to the Coin shop. */
interface GiftDraft {
  isOpen: boolean;
  tab: 'gifts' | 'bags';
  item?: GiftItem;
  recipient?: Member;
  typedTotal: string;
  typedShares: string;
  note: string;
}

const BLANK: GiftDraft = { isOpen: false, tab: 'gifts', typedTotal: '', typedShares: '', note: '' };

export const useGiftDraft = create<GiftDraft>(() => BLANK);

export const changeGiftDraft = (change: Partial<GiftDraft>) => useGiftDraft.setState(change);

export const openGiftPicker = () => changeGiftDraft({ isOpen: true, tab: 'gifts' });

/** The tab stays, or the sheet would change its height as it slides away. */
export const discardGiftDraft = () => useGiftDraft.setState(({ tab }) => ({ ...BLANK, tab }), true);
