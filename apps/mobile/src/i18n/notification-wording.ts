import type { MessageContent } from '@waxwing/client/conversations/message';
import type { StoryLine } from '@waxwing/client/notifications/news';
import type { Wording } from '@waxwing/client/notifications/parts';
import type { TFunction } from 'i18next';
import { giftPhrase } from '../screens/gifts/gift-words';
import { asOneLine, bagInBrief, imageInBrief, voiceInBrief } from './in-brief';

function inBrief(t: TFunction, content: MessageContent): string {
  switch (content.type) {
    case 'text':
      return asOneLine(content.body);
    case 'image':
      return imageInBrief(t, content);
    case 'voice':
      return voiceInBrief(t, content);
    case 'luckybag':
      return bagInBrief(t, content);
    case 'gift':
      return t('gifts.sent', { gift: giftPhrase(t, content.giftItemId) });
    default:
      return content.type === 'system' && content.line.kind === 'call'
        ? t(`calls.line.missed.${content.line.callKind}`)
        : t('notifications.unread', { count: 1 });
  }
}

function lineFor(t: TFunction, { message, authorName }: StoryLine) {
  const { content, anonymousAlias: alias } = message;
  const name = alias === undefined ? authorName : t('conversation.anonymous', { alias });
  const words = inBrief(t, content);
  return name ? t('notifications.authored', { name, words }) : words;
}

export const notificationWording = (t: TFunction): Wording => ({
  story(story) {
    const title = story.name ?? t('notifications.unnamed');
    if (story.kind === 'request') return { title, lines: [t('notifications.request')] };
    const count = t('notifications.unread', { count: story.unread });
    if (story.lines.length === 0) return { title, lines: [count] };
    const lines = story.lines.map((line) => lineFor(t, line));
    return { title, lines, summary: story.unread > 1 ? count : undefined };
  },
  call: ({ kind, phase }, chatName) => ({
    title: chatName ?? t('notifications.unnamed'),
    text: t(phase.status === 'incoming' ? `calls.incoming.${kind}` : `calls.kind.${kind}`),
  }),
});
