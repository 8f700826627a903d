import { reportFault } from '@waxwing/client/faults';
import { useTranslation } from 'react-i18next';
import { useMessenger } from '../../../hooks/services';
import { fills } from '../../../theme/tokens';
import type { BodyProps, MessageType } from '../../conversation/bodies/message-type';
import { GiftArt } from '../art/GiftArt';
import { giftName, giftPhrase } from '../gift-words';
import { PresentCard } from './PresentCard';
import { useRecipient } from './use-recipient';

function GiftBody({ chat, message, content: { giftItemId, coins, to, body } }: BodyProps<'gift'>) {
  const { t } = useTranslation();
  const { celebrations } = useMessenger().wallet;
  const { isMe, name } = useRecipient(chat, to);
  return (
    <PresentCard
      message={message}
      ground={fills.pine}
      art={<GiftArt giftItemId={giftItemId} size={64} />}
      title={giftName(t, giftItemId)}
      status={isMe ? t('gifts.forYou') : t('gifts.for', { name })}
      note={body}
      label={t('gifts.stamp', { count: coins })}
      onPress={() => void celebrations.repeat(message).catch(reportFault)}
    />
  );
}

function GiftWords({ chat, content: { giftItemId, to } }: BodyProps<'gift'>) {
  const { t } = useTranslation();
  const { isMe, name } = useRecipient(chat, to);
  const gift = giftPhrase(t, giftItemId);
  if (isMe) return t('gifts.sentYou', { gift });
  return chat.kind === 'group' ? t('gifts.sentTo', { gift, name }) : t('gifts.sent', { gift });
}

export const giftMessage: MessageType<'gift'> = {
  Body: GiftBody,
  Preview: GiftWords,
  hasControls: true,
  textToCopy: ({ body }) => body || undefined,
};
