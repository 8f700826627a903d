import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { size, space } from '../../theme/tokens';
import { useDraft } from './use-draft';

/** Only a keyboard with a Shift key has another way to break a line, so only there does Enter send. */
const isSendKey = ({ nativeEvent: press }: TextInputKeyPressEvent) =>
  press.key === 'Enter' &&
  'shiftKey' in press &&
  !press.shiftKey &&
  !('isComposing' in press && press.isComposing);

export function TextComposer({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const draft = useDraft(chat);
  return (
    <View style={styles.composer}>
      {draft.error ? <ErrorText>{draft.error}</ErrorText> : null}
      <View style={styles.line}>
        <Input
          multiline
          label={t('conversation.message')}
          placeholder={t('conversation.message')}
          value={draft.text}
          invalid={draft.error !== undefined}
          onChangeText={draft.change}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            draft.send();
          }}
          style={styles.input}
        />
        <IconButton
          icon="send"
          tone="quiet"
          label={t('conversation.send')}
          primary={!draft.isBlank}
          disabled={draft.isBlank}
          onPress={draft.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.s },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  input: { flex: 1, minHeight: size.target, maxHeight: 3 * size.target, paddingVertical: space.m },
});
