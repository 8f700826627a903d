import type { Message, MessageContent } from '@waxwing/client/conversations/message';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import type { ReactNode } from 'react';

export type TypeName = MessageContent['type'];

type ContentOf<Name extends TypeName> = Extract<MessageContent, { type: Name }>;

export interface MessageProps {
  chat: ConversationRef;
  message: Message;
}

export interface BodyProps<Name extends TypeName> extends MessageProps {
  content: ContentOf<Name>;
}

/** All that the screens know about one type of message. */
export interface MessageType<Name extends TypeName> {
  Body: (props: BodyProps<Name>) => ReactNode;
  /** A component that draws bare words, to go inside a line of text. */
  Preview: (props: BodyProps<Name>) => ReactNode;
  /** It stands in the middle, with no author, status or menu. */
  isLine?: boolean;
  /** A screen reader must be able to reach inside it. */
  hasControls?: boolean;
  textToCopy?: (content: ContentOf<Name>) => string | undefined;
}
