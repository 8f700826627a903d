import type { PostBlock } from '@waxwing/client/groups/view';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/icon-paths';
import { Text, type TextProps } from '../../../components/Text';
import { useAccount, useMessenger } from '../../../hooks/services';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useFormats } from '../../../i18n/formats';
import { useGroupOf, useMyAlias } from '../../../queries/groups';
import { space } from '../../../theme/tokens';
import { useUntil } from '../use-until';
import { usePostBlock } from './post-blocks';

interface NoticeProps {
  chat: ConversationRef;
  anonymous?: boolean;
}

/** Above a group's composer: the name that the next post will carry, and what is holding it. */
export function PostingNotice({ chat, anonymous }: NoticeProps) {
  const hasTwoNames = useGroupOf(chat).data?.anonymousAllowed;
  const block = usePostBlock(chat, anonymous);
  if (anonymous && block && block.code !== 'SLOW_MODE') return <AliasBlocked {...block} />;
  return (
    <>
      {block?.until !== undefined && <SlowModeWait until={block.until} />}
      {hasTwoNames && <PostingName chat={chat} anonymous={anonymous} />}
    </>
  );
}

function PostingName({ chat, anonymous = false }: NoticeProps) {
  const { t } = useTranslation();
  const { nickname } = useAccount();
  const own = useMyAlias(chat, anonymous);
  const alias = own
    ? t('conversation.anonymous', { alias: own.alias })
    : t('groups.posting.anonymous');
  return (
    <Line role="status" icon={anonymous ? 'mask' : 'person'} tone={anonymous ? 'accent' : 'quiet'}>
      {t('groups.posting.as', { name: anonymous ? alias : nickname })}
    </Line>
  );
}

function AliasBlocked({ until }: PostBlock) {
  const { t } = useTranslation();
  const describeUntil = useUntil();
  const reason = until
    ? t('groups.posting.aliasMuted', { time: describeUntil(until) })
    : t('groups.posting.anonymousOff');
  useAnnouncement(reason);
  return (
    <Line role="alert" icon="mask" tone="danger">
      {reason} {t('groups.posting.unmask')}
    </Line>
  );
}

function SlowModeWait({ until }: { until: number }) {
  const { t } = useTranslation();
  const { now } = useMessenger();
  const formats = useFormats();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [now]);
  const leftMs = Math.max(until - time, SECOND_MS);
  const unitMs = leftMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
  const wait = formats.duration(unitMs * Math.round(leftMs / unitMs));
  return (
    <Line icon="clock" tone="quiet">
      {t('groups.posting.slowMode', { wait })}
    </Line>
  );
}

function Line({ icon, ...text }: TextProps & { icon: IconName }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone={text.tone} />
      <Text variant="caption" style={styles.words} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
  words: { flex: 1 },
});
