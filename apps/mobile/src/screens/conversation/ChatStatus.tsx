import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TierBadge } from '../../brand/TierBadge';
import { Icon } from '../../components/Icon';
import { Text, type TextProps } from '../../components/Text';
import { useTier } from '../../hooks/use-tier';
import { useFormats } from '../../i18n/formats';
import { useContact } from '../../queries/contacts';
import { useConversation, useIsTyping } from '../../queries/conversations';
import { useGroupOf } from '../../queries/groups';
import { MAX_BAR_FONT_SCALE, space } from '../../theme/tokens';
import { endingOf } from '../groups/my-place';

/** The line under a chat's name. A badge stands here, since the name needs all of its own. */
export function ChatStatus({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const group = useGroupOf(chat).data;
  const tier = useTier(useContact(chat.id).data ?? {});
  const lifetimeMs = useConversation(chat)?.lifetimeMs ?? 0;
  if (useIsTyping(chat)) return <Status tone="accent">{t('conversation.typing')}</Status>;
  return (
    <View style={styles.line}>
      {tier !== 'none' && <TierBadge tier={tier} />}
      {group && !endingOf(group) && (
        <Status style={styles.members}>
          {t('groups.memberCount', { count: group.memberCount })}
        </Status>
      )}
      {lifetimeMs > 0 && (
        <>
          <Icon name="timer" size={13} tone="quiet" label={t('conversation.lifetime.title')} />
          <Status style={styles.lifetime}>{formats.duration(lifetimeMs)}</Status>
        </>
      )}
    </View>
  );
}

function Status(props: TextProps) {
  return (
    <Text
      variant="label"
      tone="quiet"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    overflow: 'hidden',
  },
  lifetime: { flexShrink: 1 },
  members: { flexShrink: 1, marginEnd: space.xs },
});
