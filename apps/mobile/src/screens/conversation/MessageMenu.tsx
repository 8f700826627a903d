import { isEditable, isShared } from '@waxwing/client/conversations/amendment';
import { isPresent } from '@waxwing/client/wallet/content';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { MenuChoices } from '../../components/PromptHost';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useCopy } from '../../hooks/use-copy';
import { useGroupOf } from '../../queries/groups';
import { askToConfirm, type MenuChoice } from '../../store/prompt';
import { useMuteAliasChoice } from '../groups/posting/use-mute-alias-choice';
import { moderates } from '../groups/my-place';
import type { MessageProps } from './bodies/message-type';
import { ReactionBar } from './reactions/ReactionBar';
import { useTakesPart } from './use-takes-part';
import type { Visit } from './visit';

interface MessageMenuProps extends MessageProps {
  text: string | undefined;
  /** Made by the row, since a sheet is outside the navigator. */
  report: MenuChoice | undefined;
  visit: Pick<Visit, 'startReply' | 'startEdit'>;
}

export function MessageMenu({ chat, message, text, report, visit }: MessageMenuProps) {
  const { t } = useTranslation();
  const { messages, now } = useMessenger();
  const copy = useCopy();
  const takesPart = useTakesPart(chat);
  const mayAnswer = takesPart && isShared(message);
  const mayEdit = mayAnswer && message.mine && isEditable(message, now());
  const deleteForMe = useAction(() => messages.deleteForMe(chat, message.id));
  const deleteForEveryone = useDeleteForEveryone({ chat, message });
  const muteAlias = useMuteAliasChoice(chat, message);
  const choices = compact<MenuChoice | false | undefined>([
    mayAnswer && {
      label: t('conversation.reply'),
      icon: 'reply',
      onPress: () => visit.startReply(message),
    },
    text !== undefined && { label: t('common.copy'), icon: 'copy', onPress: () => copy(text) },
    mayEdit && {
      label: t('conversation.edit'),
      icon: 'edit',
      onPress: () => visit.startEdit(message),
    },
    takesPart && muteAlias,
    report,
    {
      label: t('conversation.deleteForMe'),
      icon: 'trash',
      destructive: true,
      onPress: deleteForMe.run,
    },
    mayAnswer && deleteForEveryone,
  ]);
  return (
    <>
      {mayAnswer && <ReactionBar chat={chat} message={message} />}
      <MenuChoices choices={choices} />
    </>
  );
}

/** For its author, and for a group's admins. */
function useDeleteForEveryone({
  chat,
  message: { id, mine, content },
}: MessageProps): MenuChoice | undefined {
  const { t } = useTranslation();
  const { messages, groups } = useMessenger();
  const group = useGroupOf(chat).data;
  const remove = useAction(() =>
    mine ? messages.unsend(chat, id) : groups.deletePost(chat.id, id),
  );
  if (!mine && !moderates(group)) return undefined;
  if (isPresent(content) && !content.body) return undefined;
  const words = isPresent(content) ? 'gifts.deleteNote' : 'conversation.unsend';
  const label = t(`${words}.label`);
  const onPress = () =>
    askToConfirm({
      title: t(`${words}.title`),
      message: t(`${words}.message`),
      action: t('conversation.unsend.action'),
      destructive: true,
      onConfirm: remove.run,
    });
  return { label, icon: 'block', destructive: true, onPress };
}
