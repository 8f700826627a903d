import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { callKind } from '@waxwing/shared/calls/session';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useMessenger } from '../../hooks/services';
import { useIsInCallWith } from '../../queries/calls';
import { useTakesPart } from '../conversation/use-takes-part';
import { KIND_ICONS } from './describe-call';
import { usePermitted } from './use-permitted';

export function CallButtons({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const { calls } = useMessenger();
  const start = usePermitted((kind) => calls.start(chat, kind));
  const isInCall = useIsInCallWith(chat.id);
  if (!useTakesPart(chat) || isInCall) return null;
  return callKind.options.map((kind) => (
    <IconButton
      key={kind}
      icon={KIND_ICONS[kind]}
      label={t(`calls.kind.${kind}`)}
      disabled={start.busy}
      onPress={() => start.run(kind)}
    />
  ));
}
