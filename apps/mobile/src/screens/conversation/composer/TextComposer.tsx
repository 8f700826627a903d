import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type TextInputInstance,
  type TextInputKeyPressEvent,
} from 'react-native';
import { ErrorText } from '../../../components/ErrorText';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { useMessenger } from '../../../hooks/services';
import { useIsNarrow } from '../../../hooks/use-is-narrow';
import { size, space } from '../../../theme/tokens';
import { GiftButton } from '../../gifts/picker/GiftButton';
import { usePostBlock } from '../../groups/posting/post-blocks';
import { PostingNotice } from '../../groups/posting/PostingNotice';
import { AttachButton } from '../../media/AttachButton';
import { RecordButton } from '../../media/RecordButton';
import { VoiceRecorder } from '../../media/VoiceRecorder';
import { useVisit } from '../visit';
import { AnonymousToggle } from './AnonymousToggle';
import { MentionPicker } from './MentionPicker';
import { useSending } from './use-sending';

/** Only a keyboard with a Shift key has another way to break a line, so only there does Enter send. */
const isSendKey = ({ nativeEvent: press }: TextInputKeyPressEvent) =>
  press.key === 'Enter' &&
  'shiftKey' in press &&
  !press.shiftKey &&
  !('isComposing' in press && press.isComposing);

export function TextComposer({ chat }: { chat: ConversationRef }) {
  const { t } = useTranslation();
  const { typing } = useMessenger();
  const { draft, edit, write } = useVisit((visit) => visit);
  const { text, anonymous } = edit ?? draft;
  const sending = useSending(chat);
  const input = useFocusOn(edit?.id ?? draft.replyTo);
  const [cursor, setCursor] = useState(text.length);
  const [isRecording, setRecording] = useState(false);
  // A fourth button would leave a narrow phone's box room for one word.
  const isNarrow = useIsNarrow();
  const toggle = <AnonymousToggle chat={chat} />;
  const isHeld = usePostBlock(chat, anonymous) !== undefined && !edit;
  const isBlank = text.trim() === '';
  const isGroup = chat.kind === 'group';
  const media = { chat, options: { anonymous, replyTo: draft.replyTo }, onSent: sending.noteSent };
  if (isRecording) return <VoiceRecorder {...media} onClose={() => setRecording(false)} />;

  function change(typed: string) {
    sending.clearError();
    write({ text: typed });
    if (typed && !edit) typing.announce(chat);
  }

  return (
    <>
      {isGroup && (
        <MentionPicker chat={chat} cursor={cursor} onPicked={() => input.current?.focus()} />
      )}
      {sending.error ? <ErrorText>{sending.error}</ErrorText> : null}
      {isGroup && !edit && (
        <PostingNotice chat={chat} anonymous={anonymous} toggle={isNarrow && toggle} />
      )}
      <View style={styles.line}>
        {!edit && !isHeld && <AttachButton {...media} />}
        {isGroup && !edit && !isNarrow && toggle}
        <Input
          ref={input}
          multiline
          label={t('conversation.message')}
          placeholder={t(anonymous ? 'conversation.anonymousMessage' : 'conversation.message')}
          value={text}
          invalid={sending.error !== undefined}
          onChangeText={change}
          onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            if (!isHeld) sending.run();
          }}
          style={styles.input}
        />
        {isBlank && !edit && !anonymous && !isHeld ? (
          <>
            <GiftButton />
            <RecordButton onAllowed={() => setRecording(true)} />
          </>
        ) : (
          <IconButton
            icon={edit ? 'check' : 'send'}
            tone="quiet"
            label={t(edit ? 'common.save' : 'conversation.send')}
            primary={!isBlank && !isHeld}
            disabled={isBlank || isHeld}
            onPress={sending.run}
          />
        )}
      </View>
    </>
  );
}

/** Brings up the keyboard for each new message to answer or edit. */
function useFocusOn(messageId: string | undefined) {
  const input = useRef<TextInputInstance>(null);
  useEffect(() => {
    if (messageId) input.current?.focus();
  }, [messageId]);
  return input;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: size.target,
    maxHeight: 3 * size.target,
    marginStart: space.xs,
    marginEnd: space.s,
    paddingVertical: space.m,
  },
});
