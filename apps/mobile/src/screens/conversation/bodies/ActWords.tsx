import type { SystemLine } from '@waxwing/client/conversations/message';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../i18n/formats';
import { useSpeakerName } from '../../../queries/names';
import type { MessageProps } from './message-type';

type Act = Extract<SystemLine, { kind: 'wiped' | 'lifetime' }>;

/** What someone did to the whole chat. Mine says so while the other side has not been told. */
export function ActWords({ chat, message: { status }, act }: MessageProps & { act: Act }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const by = useSpeakerName(chat, act.by);
  const context = act.by.mine ? 'byMe' : undefined;
  if (status === 'failed') return t(`conversation.lines.${act.kind}Failed`);
  if (act.kind === 'wiped') {
    if (status === 'sending') return t('conversation.lines.wiping');
    return t('conversation.lines.wiped', {
      by: act.by.mine ? t('common.youAsObject') : by,
      context,
    });
  }
  if (act.lifetimeMs === 0) return t('conversation.lines.lifetimeOff', { by, context });
  const lifetime = formats.duration(act.lifetimeMs);
  return t('conversation.lines.lifetimeOn', { by, lifetime, context });
}
