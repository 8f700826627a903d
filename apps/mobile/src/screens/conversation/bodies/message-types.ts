import type { MessageType, TypeName } from './message-type';
import { systemMessage } from './system';
import { textMessage } from './text';
import { unknownMessage } from './unknown';

const MESSAGE_TYPES: { [Name in TypeName]: MessageType<Name> } = {
  system: systemMessage,
  text: textMessage,
  unknown: unknownMessage,
};

export const messageType = <Name extends TypeName>(name: Name): MessageType<Name> =>
  MESSAGE_TYPES[name];
