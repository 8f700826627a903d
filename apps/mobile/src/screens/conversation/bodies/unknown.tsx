import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { Bubble, tonesOn } from '../Bubble';
import type { BodyProps, MessageType } from './message-type';

function UpdateRequest() {
  return useTranslation().t('conversation.updateToSee');
}

function UnknownBody({ message }: BodyProps<'unknown'>) {
  return (
    <Bubble message={message}>
      <Text tone={tonesOn(message).quiet}>
        <UpdateRequest />
      </Text>
    </Bubble>
  );
}

export const unknownMessage: MessageType<'unknown'> = { Body: UnknownBody, Preview: UpdateRequest };
