import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { messageType } from './bodies/message-types';
import { DateLine } from './DateLine';
import { MessageActions } from './MessageActions';
import { Quote } from './Quote';
import { ReactionTally } from './reactions/ReactionTally';
import { RetryButton } from './RetryButton';
import type { Row } from './rows';
import { Sender } from './Sender';
import { Spotlight } from './Spotlight';
import { UnreadDivider } from './UnreadDivider';

export const MessageRow = memo(function MessageRow({
  chat,
  message,
  startsDay,
  startsRun,
  startsUnread,
}: Row & { chat: ConversationRef }) {
  const { Body, isLine } = messageType(message.content.type);
  const body = <Body chat={chat} message={message} content={message.content} />;
  const quote = message.content.replyTo !== undefined && <Quote chat={chat} reply={message} />;
  const isNamed = startsRun && chat.kind === 'group' && (!message.mine || message.anonymous);
  return (
    <View>
      {startsDay && <DateLine at={message.sentAt} />}
      {startsUnread > 0 && <UnreadDivider count={startsUnread} />}
      {isLine ? (
        body
      ) : (
        <View
          style={[
            styles.row,
            message.mine ? styles.mine : styles.theirs,
            startsRun && styles.apart,
          ]}
        >
          <Spotlight id={message.id} />
          {isNamed && <Sender chat={chat} author={{ ...message, mine: false }} />}
          <MessageActions chat={chat} message={message} quote={quote}>
            {body}
          </MessageActions>
          {message.reactions && <ReactionTally chat={chat} message={message} />}
          {message.status === 'failed' && <RetryButton chat={chat} message={message} />}
        </View>
      )}
    </View>
  );
}, isEqual);

const FAR_SIDE = space.l + space.xxxl;

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs / 2 },
  mine: { alignItems: 'flex-end', paddingStart: FAR_SIDE, paddingEnd: space.l },
  theirs: { alignItems: 'flex-start', paddingStart: space.l, paddingEnd: FAR_SIDE },
  apart: { marginTop: space.s },
});
