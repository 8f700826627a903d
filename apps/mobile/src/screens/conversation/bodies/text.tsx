import { firstGraphemes } from '@waxwing/shared/text';
import { Bubble } from '../Bubble';
import { RichText } from '../RichText';
import type { BodyProps, MessageType } from './message-type';

/** More than the widest row shows, so that a long message costs a list no more than a short one. */
const PREVIEW_GRAPHEMES = 120;

export const asOneLine = (text: string) =>
  firstGraphemes(text, PREVIEW_GRAPHEMES).replace(/\s+/g, ' ');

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
