import { isBubble } from '@waxwing/client/conversations/message';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useMessage } from '../../../queries/conversations';
import { useSpeakerName } from '../../../queries/names';
import { space } from '../../../theme/tokens';
import { PreviewWords } from '../MessagePreview';
import { useVisit } from '../visit';

/** The message that is being answered or edited. Should it go meanwhile, so does this. */
export function ComposerBanner({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const mode = useVisit(({ edit }) => (edit ? 'edit' : 'reply'));
  const id = useVisit(({ edit, draft }) => edit?.id ?? draft.replyTo);
  const cancel = useVisit(({ edit, endEdit, endReply }) => (edit ? endEdit : endReply));
  const message = useMessage(chat, id);
  const name = useSpeakerName(chat, message ?? { mine: true });
  const isGone = message === null || (message !== undefined && !isBubble(message));
  useEffect(() => {
    if (isGone) cancel();
  }, [isGone, cancel]);
  if (!message || isGone) return null;
  return (
    <View style={styles.banner}>
      <Icon name={mode} tone="accent" />
      <View style={styles.words}>
        <Text variant="strongCaption" tone="accent" numberOfLines={1}>
          {t(`conversation.banner.${mode}.title`, {
            name: message.mine ? t('conversation.yourself') : name,
          })}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          <PreviewWords chat={chat} message={message} />
        </Text>
      </View>
      <IconButton
        icon="close"
        tone="quiet"
        label={t(`conversation.banner.${mode}.cancel`)}
        onPress={cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingStart: space.m },
  words: { flex: 1 },
});
