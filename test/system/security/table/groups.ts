import type { RefusalBody } from '@waxwing/shared/errors';
import type { KeyPath, MemberProfile } from '@waxwing/shared/groups/endpoints';
import type { LoggedEntry, Voucher } from '@waxwing/shared/groups/entries';
import { envelopeTo } from '../../../support/raw-socket';
import { junk, type World } from '../world';
import { ADMINS, EVER_MEMBERS, members, row, users } from './row';

const group = ({ groupId }: World) => ({ groupId });
const herSeat = ({ groupId, owner }: World) => ({ groupId, seatIds: [owner.seatId] });
const part = ({ attachmentId }: World) => ({ id: attachmentId, position: 0 });
const sealingKey = () => ({ publicKey: junk(32), signature: junk(64) });
const unsigned = (voucher: Voucher) => ({
  newcomer: { signingKey: junk(32), voucher, signature: junk(64) },
  sealingKey: sealingKey(),
});

const SEATS = { ...members('seats'), admin: 'accounts' };
const disclosed = (page: { members: MemberProfile[] }) =>
  page.members.some(({ account }) => account) ? 'accounts' : 'seats';

export const groupRows = [
  row('POST /groups', users('ok'), ({ founding }) => founding),
  row('GET /groups', users('ok')),
  row('envelope', members('ok'), ({ groupId, owner: { keyId } }) =>
    envelopeTo(groupId, 'hi', { post: { keyId } }),
  ),
  row('envelope', members('ok'), ({ groupId, owner: { keyId } }) =>
    envelopeTo(groupId, 'hi', { post: { keyId, anonymous: true, profile: { nickname: 'Olga' } } }),
  ),
  row('POST /groups/:groupId/log', members('BAD_ENTRY'), ({ groupId, owner }) => ({
    groupId,
    entry: owner.moderation,
  })),
  row('POST /groups/:groupId/log', ADMINS, ({ groupId }, me) => ({
    groupId,
    entry: me.moderation,
  })),
  row('GET /groups/:groupId/checkpoint', EVER_MEMBERS, ({ groupId, now }) => ({
    groupId,
    before: now,
  })),
  row(
    'GET /groups/:groupId/log',
    { ...members('up to deletePost'), removed: 'up to remove' },
    ({ groupId }) => ({ groupId, from: 0 }),
    ({ entries }: { entries: LoggedEntry[] }) =>
      `up to ${String(entries.at(-1)?.entry.change.type)}`,
  ),
  row('POST /groups/:groupId/follow', members('ok'), group),
  row('POST /groups/:groupId/sealing-keys/find', members('ok'), herSeat),
  row('PUT /groups/:groupId/sealing-keys/mine', members('BAD_ENTRY'), ({ groupId }) => ({
    groupId,
    sealingKey: sealingKey(),
  })),
  row('POST /groups/:groupId/rekey-turn', members('ok'), ({ groupId, owner }) => ({
    groupId,
    keyId: owner.keyId,
  })),
  row(
    'group.key',
    { ...members('own seal', 'nothing'), removed: 'own seal' },
    ({ groupId }) => ({ groupId, index: 1000 }),
    ({ path }: { path?: KeyPath }) => (path ? 'own seal' : 'nothing'),
  ),

  row(
    'POST /groups/:groupId/preview',
    { ...users('ok'), removed: 'REMOVED_FROM_GROUP' },
    ({ groupId, link }) => ({ groupId, link }),
  ),
  row(
    'PUT /groups/:groupId/requests/mine',
    { ...members('ok', 'BAD_ENTRY'), removed: 'REMOVED_FROM_GROUP' },
    ({ groupId, link }) => ({ groupId, ...unsigned({ link }) }),
  ),
  row('DELETE /groups/:groupId/requests/mine', users('ok'), group),
  row(
    'POST /groups/:groupId/requests',
    members('NOT_A_CONTACT'),
    ({ groupId, actors }, me) => ({
      groupId,
      contacts: [{ userId: actors.stranger.userId, ...unsigned({ seat: me.seatId }) }],
    }),
    ({ refused }: { refused: RefusalBody[] }) => refused[0]?.code,
  ),
  row('GET /groups/:groupId/waiting', members('ok'), group),
  row('GET /groups/:groupId/requests', ADMINS, group),
  row('POST /groups/:groupId/requests/decline', ADMINS, herSeat),

  row(
    'GET /groups/:groupId/members',
    SEATS,
    ({ groupId }) => ({ groupId, search: 'Olga', offset: 0 }),
    disclosed,
  ),
  row('POST /groups/:groupId/members/find', { ...SEATS, removed: 'seats' }, herSeat, disclosed),
  row(
    'POST /groups/:groupId/members/:seatId/contact',
    { ...ADMINS, member: 'PROTECTED' },
    ({ groupId, owner }) => ({ groupId, seatId: owner.seatId }),
  ),
  row('PUT /groups/:groupId/aliases/mine', members('ok'), group),
  row('POST /groups/:groupId/aliases/mute', ADMINS, ({ groupId, alias, now }) => ({
    groupId,
    alias,
    sentAt: now,
    durationMs: 1,
  })),

  row('PUT /attachments/:id', users('ATTACHMENT_GONE'), ({ attachmentId, groupId }) => ({
    id: attachmentId,
    conversationId: groupId,
    partCount: 1,
  })),
  row('PUT /attachments/:id/parts/:position', users('ATTACHMENT_GONE'), (world) => ({
    ...part(world),
    bytes: Uint8Array.of(2),
  })),
  row('DELETE /attachments/:id', users('ok'), ({ attachmentId }) => ({ id: attachmentId })),
  // Still there, since only its owner can delete it. Its random id is the right to the ciphertext.
  row('GET /attachments/:id/parts/:position', users('ok'), part),
];
