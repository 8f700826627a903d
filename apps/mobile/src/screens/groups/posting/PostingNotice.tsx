import type { PostBlock } from '@waxwing/client/groups/view';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/icon-paths';
import { Text } from '../../../components/Text';
import { useAccount, useMessenger } from '../../../hooks/services';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useUntil } from '../../../hooks/use-until';
import { useFormats } from '../../../i18n/formats';
import { useGroupOf, useMyAlias } from '../../../queries/groups';
import { space } from '../../../theme/tokens';
import { usePostBlock } from './post-blocks';

interface NoticeProps {
  chat: ConversationRef;
  anonymous?: boolean;
  /** The mask, where it stands in this line and not beside the box. */
  toggle?: ReactNode;
}

/** Above a group's composer: the name that the next post will carry, and what is holding it. */
export function PostingNotice({ chat, anonymous, toggle }: NoticeProps) {
  const hasTwoNames = useGroupOf(chat).data?.anonymousAllowed;
  const block = usePostBlock(chat, anonymous);
  const isAliasBlocked = anonymous && block && block.code !== 'SLOW_MODE';
  return (
    <>
      {!isAliasBlocked && block?.until !== undefined && (
        <Line icon="clock">
          <SlowModeWait until={block.until} />
        </Line>
      )}
      {(hasTwoNames === true || anonymous) && (
        <Line icon={anonymous ? 'mask' : 'person'} leading={toggle}>
          {isAliasBlocked ? (
            <AliasBlocked {...block} />
          ) : (
            <PostingName chat={chat} anonymous={anonymous} />
          )}
        </Line>
      )}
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
    <Text role="status" variant="caption" tone={anonymous ? 'accent' : 'quiet'}>
      {t('groups.posting.as', { name: anonymous ? alias : nickname })}
    </Text>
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
    <Text role="alert" variant="caption" tone="danger">
      {reason} {t('groups.posting.unmask')}
    </Text>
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
    <Text variant="caption" tone="quiet">
      {t('groups.posting.slowMode', { wait })}
    </Text>
  );
}

function Line({
  icon,
  leading,
  children,
}: {
  icon: IconName;
  leading?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View style={styles.line}>
      {leading ? (
        <View style={styles.leading}>{leading}</View>
      ) : (
        <Icon name={icon} size={16} tone="quiet" />
      )}
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.m },
  // The button reaches into the gaps around the line, which stays nearly as low.
  leading: {
    marginTop: -space.s,
    marginBottom: -space.xs,
    marginStart: -space.m,
    marginEnd: space.xs,
  },
  words: { flex: 1 },
});
