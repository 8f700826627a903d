import { deriveDeviceId } from '@waxwing/crypto/devices/keys';
import {
  deriveHandoverKey,
  linkGrant,
  linkOffer,
  type LinkOffer,
} from '@waxwing/crypto/devices/link';
import { MAX_DEVICES } from '@waxwing/shared/accounts/limits';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import { getDeviceActivity, linkDevice, listOffers } from '@waxwing/shared/devices/endpoints';
import { parseLinkCode } from '@waxwing/shared/devices/link-code';
import { Refusal } from '@waxwing/shared/errors';
import type { Core } from '../core';
import type { Groups } from '../groups/groups';
import { STORE_FORMAT } from '../store/migrations';
import type { Devices } from './devices';
import { handoverSlot, handOverWhenLinked, pledgeSlot } from './giving';
import { asDeviceName, deviceNames, hearNames, shareNames } from './names';
import { linkedElsewhere } from './pins';

/** A device that waits to be linked, and that showed this code. */
export type Applicant = LinkOffer & { code: Uint8Array };

export interface OwnDevice {
  id: string;
  isThis: boolean;
  /** Missing until the device that linked it has told this one. */
  name?: string;
}

interface LinkTerms {
  withHistory: boolean;
  /** What my other devices will call this one. */
  ownName: string;
}

async function findApplicant(core: Core, typedCode: string): Promise<Applicant> {
  const { api, parts, identity } = core;
  const code = parseLinkCode(typedCode);
  const lock = { secret: code, context: identity.userId };
  for (const sealed of (await api.call(listOffers, {})).offers) {
    const opening = linkOffer.open(parts.primitives, lock, fromBase64(sealed));
    const offer = await opening.catch(() => undefined);
    if (!offer) continue;
    if (offer.storeFormat !== STORE_FORMAT) throw new Refusal('APP_VERSIONS_DIFFER');
    return { ...offer, name: asDeviceName(offer.name), code };
  }
  throw new Refusal('WRONG_LINK_CODE');
}

async function link(core: Core, devices: Devices, applicant: Applicant, terms: LinkTerms) {
  const { api, store, identity } = core;
  const { primitives } = core.parts;
  const { code, name, hasHistory, oneUseKey } = applicant;
  const deviceId = await deriveDeviceId(primitives, identity.userId, applicant);
  const oneUse = await primitives.generateAgreementKeys();
  const key = toBase64(await deriveHandoverKey(primitives, code, oneUse, oneUseKey));

  await devices.changeOwn(
    (listed) => {
      if (listed.some(({ id }) => id === deviceId)) return listed;
      if (listed.length >= MAX_DEVICES) throw new Refusal('TOO_MANY_DEVICES');
      return [...listed, applicant];
    },
    async (list, head) => {
      await store.write(async (tx) => {
        if (await tx.get(handoverSlot)) throw new Refusal('HANDOVER_UNDER_WAY');
        tx.put(pledgeSlot, { deviceId, key, withHistory: terms.withHistory && !hasHistory });
        tx.put(deviceNames, { id: identity.deviceId, name: asDeviceName(terms.ownName) });
        tx.put(deviceNames, { id: deviceId, name });
      });
      const grant = await linkGrant.seal(
        primitives,
        { secret: code, context: identity.userId },
        { head, giverId: identity.deviceId, oneUseKey: oneUse.publicKey },
      );
      await api.call(linkDevice, { list, grant: toBase64(grant) });
    },
  );
}

/** Listing, linking and revoking the devices of my account. */
export function createOwnDevices(core: Core, devices: Devices, groups: Groups) {
  const { api, store, identity } = core;
  const listedIds = async () => (await devices.known(identity.userId)).devices.map(({ id }) => id);

  hearNames(core);
  handOverWhenLinked(core, async () => {
    await devices.refresh(identity.userId);
    await shareNames(core, await listedIds());
    // Before any group key is copied: only a known holder's revocation replaces keys.
    await groups.shareKeys();
  });

  return {
    /** From the signed chain, so the server can neither hide a reader nor invent one. */
    async list(): Promise<OwnDevice[]> {
      const ids = await listedIds();
      const names = await store.getMany(deviceNames, ids);
      return ids.map((id) => ({ id, isThis: id === identity.deviceId, name: names.get(id)?.name }));
    },
    /** Those that another device has linked since I last took note, even if they are gone again. */
    countNewlyLinked: () => store.count(linkedElsewhere),
    noteNewlyLinked: () => store.write((tx) => tx.clear(linkedElsewhere)),

    lastSeen: async () => (await api.call(getDeviceActivity, {})).lastSeenAt,

    findApplicant: (typedCode: string) => findApplicant(core, typedCode),
    link: (applicant: Applicant, terms: LinkTerms) => link(core, devices, applicant, terms),
    async handover() {
      const handover = await store.get(handoverSlot);
      return handover && { deviceId: handover.deviceId, progress: handover.progress };
    },

    /** Resolves once my groups have new keys too. If that part fails, their upkeep does it later. */
    async revoke(deviceId: string) {
      await devices.revokeOwn((id) => id === deviceId);
      await groups.secureSeats();
    },
  };
}
