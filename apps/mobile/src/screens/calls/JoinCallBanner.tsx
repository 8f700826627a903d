import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { LoggedCall } from '@waxwing/shared/calls/events';
import { MAX_CALL_SIZE } from '@waxwing/shared/calls/limits';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useMessenger } from '../../hooks/services';
import { useCallSize, useIsInCallWith, useLiveCallIn } from '../../queries/calls';
import { useTakesPart } from '../conversation/use-takes-part';
import { KIND_ICONS } from './describe-call';
import { usePermitted } from './use-permitted';

/** Above a group's conversation, while it has a call that I am not in. */
export function JoinCallBanner({ chat }: { chat: ConversationRef }) {
  const call = useLiveCallIn(chat.id);
  const takesPart = useTakesPart(chat);
  const isInCall = useIsInCallWith(chat.id);
  return call && takesPart && !isInCall ? <JoinRow call={call} /> : null;
}

function JoinRow({ call }: { call: LoggedCall }) {
  const { t } = useTranslation();
  const { calls } = useMessenger();
  const size = useCallSize(call);
  const join = usePermitted(() => calls.join(call));
  return (
    <ListRow
      icon={KIND_ICONS[call.kind]}
      title={t(`calls.kind.${call.kind}`)}
      subtitle={size ? t('calls.places', { size, limit: MAX_CALL_SIZE }) : undefined}
      actions={
        <Button
          compact
          label={t('calls.join')}
          busy={join.busy}
          onPress={() => join.run(call.kind)}
        />
      }
    />
  );
}
