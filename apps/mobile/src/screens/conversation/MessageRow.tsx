import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { messageType } from './bodies/message-types';
import { DateLine } from './DateLine';
import { MessageActions } from './MessageActions';
import { RetryButton } from './RetryButton';
import type { Row } from './rows';
import { Sender } from './Sender';

export const MessageRow = memo(function MessageRow({
  chat,
  message,
  startsDay,
  startsRun,
}: Row & { chat: ConversationRef }) {
  const { Body, isLine } = messageType(message.content.type);
  const body = <Body chat={chat} message={message} content={message.content} />;
  return (
    <View>
      {startsDay && <DateLine at={message.sentAt} />}
      {isLine ? (
        body
      ) : (
        <View
          style={[
            message.mine ? styles.mine : styles.theirs,
            startsRun ? styles.apart : styles.close,
          ]}
        >
          {startsRun && chat.kind === 'group' && !message.mine && (
            <Sender chat={chat} author={message} />
          )}
          <MessageActions chat={chat} message={message}>
            {body}
          </MessageActions>
          {message.status === 'failed' && <RetryButton chat={chat} message={message} />}
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  mine: { alignItems: 'flex-end', paddingStart: space.xxxl },
  theirs: { alignItems: 'flex-start', paddingEnd: space.xxxl },
  apart: { paddingTop: space.m },
  close: { paddingTop: space.xs },
});
