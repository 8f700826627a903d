import { randomUUID } from 'node:crypto';
import type { ContactEntry } from '@waxwing/shared/contacts/contact';
import { envelopeTo } from '../../../support/raw-socket';
import { junk, type World } from '../world';
import { CONTACTS, everyone, members, row, users } from './row';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

const prekey = (id: number) => ({
  id,
  curveKey: junk(32),
  kemKey: junk(1184),
  signature: junk(64),
});
const prekeys = () => ({ signed: prekey(1000), oneTime: [prekey(1001)] });
const herAccount = ({ owner }: World) => ({ userId: owner.userId });
const herDevice = ({ owner }: World) => ({ deviceId: owner.deviceId });
const herId = ({ owner }: World) => ({ publicId: owner.publicId });
const stateOf = ({ contact }: ContactEntry) => contact?.state ?? 'unlisted';
const listedAs = (others: string) => ({ ...members('accepted', others), blocked: 'accepted' });

export const newAddress = () => ({ address: `${randomUUID()}@example.com`, askerId: randomUUID() });
export const guessedCode = ({ owner }: World) => ({ address: owner.address, code: '000000' });

export const accountRows = [
  row('POST /auth/request-code', everyone('ok'), newAddress),
  row('POST /auth/verify', everyone('CODE_EXPIRED'), guessedCode),
  row('POST /auth/refresh', everyone('UNAUTHORIZED'), ({ owner }) => ({
    refreshToken: owner.token,
    rotationId: randomUUID(),
  })),
  row('GET /me', users('ok')),
  row('PATCH /me', users('ID_TAKEN'), herId),
  row('PATCH /me', users('ok'), () => ({ nickname: 'Olga', whoCanAddMe: 'anyone' })),
  row('DELETE /me', users('FORBIDDEN'), () => ({ proof: junk(64) })),
  row('PUT /me/avatar', users('ok'), () => ({ bytes: JPEG })),
  row('DELETE /me/avatar', users('ok')),
  row('GET /avatars/:avatarId', users('NOT_FOUND'), ({ owner }) => ({ avatarId: owner.userId })),
  row('GET /push/key', users('ok')),
  row('PUT /push', users('ok'), ({ groupId }) => ({ mutes: [{ chatId: groupId, until: 1 }] })),

  row('POST /devices', users('BAD_DEVICE_LIST'), ({ list }) => ({
    list,
    proof: junk(64),
    startOver: true,
  })),
  row('GET /users/:userId/device-lists', users('ok'), herAccount),
  row('GET /me/devices', users('ok')),
  row('POST /me/devices', users('BAD_DEVICE_LIST'), ({ list }) => ({ list, grant: junk(9) })),
  row('POST /me/revocations', users('BAD_DEVICE_LIST'), ({ list }) => ({ list })),
  row('GET /revocations/:deviceId', everyone('NOT_FOUND'), herDevice),
  row('POST /auth/sign-out', everyone('FORBIDDEN'), (world) => ({
    ...herDevice(world),
    proof: junk(64),
  })),
  row('PUT /link/offer', users('FORBIDDEN'), ({ list }) => ({
    list,
    proof: junk(64),
    offer: junk(9),
    prekeys: prekeys(),
  })),
  row('GET /link/offers', users('ok')),
  row('GET /link/grant', users('ok')),
  row('DELETE /link', users('ok')),
  row('GET /handovers/:deviceId', users('HANDOVER_ENDED'), herDevice),
  row('PUT /handovers/:deviceId/pieces/:position', users('HANDOVER_ENDED'), (world) => ({
    ...herDevice(world),
    position: 0,
    bytes: JPEG,
  })),
  row('POST /link/pieces/:position', users('HANDOVER_ENDED'), () => ({ position: 0 })),

  row('GET /prekeys', users('ok')),
  row('PUT /prekeys', users('ok'), prekeys),
  row('POST /prekeys/:deviceId/claim', CONTACTS, herDevice),
  row('hello', users('BAD_FRAME'), ({ owner }) => ({ token: owner.token })),
  row('ping', users('ok')),
  row('request', users('NOT_FOUND'), () => ({ name: 'constructor', data: {} })),
  row('envelope', CONTACTS, ({ owner }) => envelopeTo(owner.deviceId, 'hi', { copies: [] })),
  row('ack', users('ok'), ({ owner }) => ({ stream: owner.deviceId, seq: 1_000_000 })),
  row('signal.send', users('ok'), ({ owner }) => ({
    userId: owner.userId,
    copies: [{ to: owner.deviceId, ciphertext: junk(9) }],
  })),

  row('GET /contacts', users('ok')),
  row('POST /contacts/search', users('ok'), herId),
  row('POST /contacts/requests', listedAs('pending_out'), herId, stateOf),
  row('POST /contacts/:userId/accept', listedAs('NO_REQUEST'), herAccount, stateOf),
  row('DELETE /contacts/:userId/block', listedAs('pending_out'), herAccount, stateOf),
];

/** These end the standings that all other rows depend on. */
export const partingRows = [
  row('DELETE /contacts/:userId', users('unlisted'), herAccount, stateOf),
  row('PUT /contacts/:userId/block', users('blocked'), herAccount, stateOf),
];
