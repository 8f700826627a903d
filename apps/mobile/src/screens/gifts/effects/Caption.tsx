import type { PresentContent } from '@waxwing/client/wallet/content';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useSpeakerName } from '../../../queries/names';
import type { MessageProps } from '../../conversation/bodies/message-type';
import { giftName } from '../gift-words';

export function Caption({ chat, message, content }: MessageProps & { content: PresentContent }) {
  const { t } = useTranslation();
  const name = useSpeakerName(chat, message);
  const bagTitle = (won?: number) => (won ? t('bags.won', { count: won }) : t('bags.title'));
  const title = content.type === 'gift' ? giftName(t, content.giftItemId) : bagTitle(content.won);
  useAnnouncement(title);
  return (
    <>
      <Text variant="title" tone="cream" centered>
        {title}
      </Text>
      <Text tone="cream" centered>
        {message.mine ? t('gifts.fromYou') : t('gifts.from', { name })}
      </Text>
    </>
  );
}
