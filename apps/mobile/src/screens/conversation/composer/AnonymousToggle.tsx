import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useGroupOf } from '../../../queries/groups';
import { useVisit } from '../visit';

/** Only I take the mask off. If the owner forbids it meanwhile it stays on, and a post fails. */
export function AnonymousToggle({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const isOn = useVisit(({ draft }) => draft.anonymous ?? false);
  const write = useVisit((visit) => visit.write);
  if (!useGroupOf(chat).data?.anonymousAllowed && !isOn) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon="mask"
      tone="quiet"
      primary={isOn}
      label={t('conversation.postAnonymously')}
      onPress={() => write({ anonymous: !isOn })}
    />
  );
}
