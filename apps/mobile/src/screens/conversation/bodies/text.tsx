import { firstGraphemes, textDirection } from '@waxwing/shared/text';
import { Text } from '../../../components/Text';
import { Bubble, tonesOn } from '../Bubble';
import type { BodyProps, MessageType } from './message-type';

/** More than the widest row shows, so that a long message costs a list no more than a short one. */
const PREVIEW_GRAPHEMES = 120;

function TextBody({ message, content: { body } }: BodyProps<'text'>) {
  return (
    <Bubble message={message}>
      <Text tone={tonesOn(message).text} style={{ writingDirection: textDirection(body) }}>
        {body}
      </Text>
    </Bubble>
  );
}

export const textMessage: MessageType<'text'> = {
  Body: TextBody,
  Preview: ({ content }) => firstGraphemes(content.body, PREVIEW_GRAPHEMES).replace(/\s+/g, ' '),
  textToCopy: ({ body }) => body,
};
