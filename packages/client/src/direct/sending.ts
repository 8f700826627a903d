import type { DeviceChain } from '@waxwing/crypto/devices/chain';
import { canSend } from '@waxwing/crypto/direct/sessions';
import { encode } from '@waxwing/crypto/encoding';
import { fromBase64 } from '@waxwing/shared/bytes';
import { claimPrekeys } from '@waxwing/shared/direct/endpoints';
import { dropWhile, uniq, uniqBy } from 'es-toolkit';
import type { Channel, Outgoing } from '../messaging/channel';
import type { Reader } from '../store/shelf';
import type { Transaction } from '../store/transaction';
import type { DirectContext } from './context';
import type { Payload } from './payload';
import { bodyOf, isRequest, isResend, noteSent } from './resends';
import { goesAsLetter, sealCopy, type Bundles } from './seal';
import { sessionsOf } from './shelves';

/** What sealing for one conversation needs from the network, fetched before the write begins. */
export interface Audience {
  theirs: DeviceChain;
  mine: DeviceChain;
  bundles: Bundles;
  /** A resend behind an edit or unsend waits for its ack, or it would bring the old words back. */
  heldId?: string;
}

/** Their devices come first, because the relay takes the recipient from the first copy. */
const addresseesOf = ({ identity }: DirectContext, { theirs, mine }: Audience, item: Outgoing) =>
  uniqBy([...theirs.devices, ...mine.devices], ({ id }) => id).filter(
    ({ id }) => id !== identity.deviceId && (item.onlyDevices?.includes(id) ?? true),
  );

async function devicesToClaimFor(
  direct: DirectContext,
  reader: Reader,
  audience: Audience,
  items: readonly Outgoing[],
) {
  const addressees = items.flatMap((item) =>
    goesAsLetter(item) ? [] : addresseesOf(direct, audience, item),
  );
  const unclaimed = uniq(addressees.map(({ id }) => id)).filter((id) => !audience.bundles.has(id));
  const held = await reader.getMany(sessionsOf(direct.identity), unclaimed);
  return unclaimed.filter((id) => !canSend(held.get(id)?.sessions ?? []));
}

export async function gatherAudience(
  direct: DirectContext,
  items: readonly [Outgoing, ...Outgoing[]],
): Promise<Audience> {
  const { api, devices, identity, store } = direct;
  // Whoever is asked for a fresh session will claim prekeys for it.
  if (items.some(({ content }) => isRequest(content))) await direct.restockPrekeys();

  const [theirs, mine] = await Promise.all([
    devices.known(items[0].conversation.id),
    devices.known(identity.userId),
  ]);
  const held = dropWhile(items, ({ amends }) => !amends).find(({ content }) => isResend(content));
  const audience: Audience = { theirs, mine, bundles: new Map(), heldId: held?.id };
  const claim = async (deviceId: string) =>
    audience.bundles.set(deviceId, (await api.call(claimPrekeys, { deviceId })).bundle);
  await Promise.all((await devicesToClaimFor(direct, store, audience, items)).map(claim));
  return audience;
}

export async function sealItem(
  direct: DirectContext,
  tx: Transaction,
  audience: Audience,
  item: Outgoing,
  content: Uint8Array,
): ReturnType<Channel['seal']> {
  if (item.id === audience.heldId) return 'later';
  if ((await devicesToClaimFor(direct, tx, audience, [item])).length > 0) {
    // A session has ended since the audience was gathered.
    tx.afterCommit(() => direct.outbox.wake(item.conversation.id));
    return 'later';
  }
  const body = await bodyOf(tx, item.content, content);
  if (!body) return 'nobody';

  const plaintext = encode({
    to: item.conversation.id,
    fromList: fromBase64(audience.mine.head),
    toList: fromBase64(audience.theirs.head),
    body,
  } satisfies Payload);
  const sealed = [];
  for (const device of addresseesOf(direct, audience, item)) {
    sealed.push(await sealCopy(direct, tx, audience.bundles, { item, device, plaintext }));
  }
  const [first, ...copies] = sealed;
  if (!first) return 'nobody';

  const deviceIds = sealed.map(({ to }) => to);
  await noteSent(direct, tx, item, deviceIds);
  return {
    ...first,
    ...(copies.length > 0 && { copies }),
    ...(item.onlyDevices && { partial: true }),
    ...(goesAsLetter(item) && { lasting: true }),
  };
}
