import type { Message } from '@waxwing/client/conversations/message';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useMessenger } from '../../hooks/services';

/** How far a message's file has come, while it is going up or coming down. */
export function useTransfer({ id, status }: Message) {
  const { t } = useTranslation();
  const fraction = useStore(useMessenger().media.progress, (progress) => progress[id]);
  const label = t(status === 'sending' ? 'media.uploading' : 'media.downloading');
  return fraction === undefined ? undefined : { fraction, label };
}
