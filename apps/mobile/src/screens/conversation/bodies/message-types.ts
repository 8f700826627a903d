import { bagMessage } from '../../gifts/cards/bag-message';
import { giftMessage } from '../../gifts/cards/gift-message';
import { imageMessage } from '../../media/image-message';
import { voiceMessage } from '../../media/voice-message';
import type { MessageType, TypeName } from './message-type';
import { retractedMessage } from './retracted';
import { systemMessage } from './system';
import { textMessage } from './text';
import { unknownMessage } from './unknown';

const MESSAGE_TYPES: { [Name in TypeName]: MessageType<Name> } = {
  gift: giftMessage,
  image: imageMessage,
  luckybag: bagMessage,
  retracted: retractedMessage,
  system: systemMessage,
  text: textMessage,
  unknown: unknownMessage,
  voice: voiceMessage,
};

export const messageType = <Name extends TypeName>(name: Name): MessageType<Name> =>
  MESSAGE_TYPES[name];
