import * as nodeCrypto from 'node:crypto';
import { expect, it } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import { formatInviteLink, parseInviteLink } from './invite-link';

const keys = await createNodePrimitives(nodeCrypto).generateSigningKeys();
const invite = { groupId: nodeCrypto.randomUUID(), keys };
const link = formatInviteLink(invite);

it.each([
  ['as it is', link],
  ['inside a sentence', `Join us: <${link}>, see you!`],
  ['broken over lines', link.replace(/.{40}/g, '$&\r\n ')],
  ['with a capital from the keyboard', link.replace('w', 'W')],
  ['with direction marks', `\u200E${link}\u200F`],
])('reads a link %s', (_, pasted) => {
  expect(parseInviteLink(pasted)).toEqual(invite);
});

it.each([
  ['nothing', ''],
  ['another address', 'https://example.com/join'],
  ['a link that is cut short', link.slice(0, -1)],
])('refuses %s', (_, pasted) => {
  expect(() => parseInviteLink(pasted)).toThrow(expect.objectContaining({ code: 'BAD_LINK' }));
});
