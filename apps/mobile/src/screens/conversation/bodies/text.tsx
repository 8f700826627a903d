import { asOneLine } from '../../../i18n/in-brief';
import { Bubble } from '../Bubble';
import { RichText } from '../RichText';
import type { BodyProps, MessageType } from './message-type';

function TextBody({ message }: BodyProps<'text'>) {
  return (
    <Bubble message={message}>
      <RichText message={message} />
    </Bubble>
  );
}

export const textMessage: MessageType<'text'> = {
  Body: TextBody,
  Preview: ({ content }) => asOneLine(content.body),
  textToCopy: ({ body }) => body,
};
