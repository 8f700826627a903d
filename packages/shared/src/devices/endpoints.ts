import { z } from 'zod';
import { signedDeviceList } from '../accounts/device-list';
import { getDeviceLists, registerDevice } from '../accounts/endpoints';
import { defineEndpoint, type Rate } from '../contracts';
import { uploadPrekeys } from '../direct/endpoints';
import { base64Of, base64UpTo, bytesUpTo, count, nothing, timestamp, uuid } from '../fields';
import { HOUR_MS, MINUTE_MS } from '../time';
import { MAX_PIECE_BYTES } from './limits';

const CHANGES: Rate = { count: 30, perMs: HOUR_MS };

/** Enough to ask every second. */
const LOOKS: Rate = { count: 120, perMs: MINUTE_MS };

const PER_PIECE: Rate = { count: 3000, perMs: MINUTE_MS };

const sealedUnderCode = base64UpTo(2048);
const device = z.object({ deviceId: uuid });
const position = z.coerce.number<number>().pipe(z.int32().nonnegative());
const sealedPiece = bytesUpTo(MAX_PIECE_BYTES);

/** From a session that has no device yet. */
export const offerDevice = defineEndpoint({
  method: 'PUT',
  path: '/link/offer',
  input: registerDevice.input.pick({ list: true, proof: true }).extend({
    offer: sealedUnderCode,
    /** Published with the link, so that contacts can seal to the device from its first moment. */
    prekeys: uploadPrekeys.input,
  }),
  output: nothing,
  rate: CHANGES,
  maxBodyBytes: uploadPrekeys.maxBodyBytes,
});
export type DeviceOffer = z.infer<typeof offerDevice.input>;

/** Null until another device has answered this session's offer. */
export const getGrant = defineEndpoint({
  method: 'GET',
  path: '/link/grant',
  input: nothing,
  output: z.object({ grant: sealedUnderCode.nullable() }),
  rate: LOOKS,
});

export const listOffers = defineEndpoint({
  method: 'GET',
  path: '/link/offers',
  input: nothing,
  output: z.object({ offers: z.array(sealedUnderCode) }),
  rate: LOOKS,
});

export const getDeviceActivity = defineEndpoint({
  method: 'GET',
  path: '/me/devices',
  input: nothing,
  output: z.object({ lastSeenAt: z.record(uuid, timestamp) }),
  rate: LOOKS,
});

/** `list` adds one device, which has made an offer. */
export const linkDevice = defineEndpoint({
  method: 'POST',
  path: '/me/devices',
  input: z.object({ list: signedDeviceList, grant: sealedUnderCode }),
  output: nothing,
  rate: CHANGES,
});
export type DeviceGrant = z.infer<typeof linkDevice.input>;

/** `list` leaves devices out. */
export const revokeDevices = defineEndpoint({
  method: 'POST',
  path: '/me/revocations',
  input: z.object({ list: signedDeviceList }),
  output: nothing,
  rate: CHANGES,
});

/** Open to anyone, because the device that needs it has lost its session. */
export const getRevocation = defineEndpoint({
  method: 'GET',
  path: '/revocations/:deviceId',
  input: device,
  output: getDeviceLists.output,
  rate: LOOKS,
});

/** It takes the device's signature and no token, because the device has erased itself by then. */
export const signOutDevice = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  /** `list` leaves the device out. An account's only device has none to sign. */
  input: device.extend({ proof: base64Of(64), list: signedDeviceList.optional() }),
  output: nothing,
  rate: CHANGES,
});
export type Farewell = z.infer<typeof signOutDevice.input>;

export const deleteAccount = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  /** The device's signature, so that a stolen token is not enough. */
  input: z.object({ proof: base64Of(64) }),
  output: nothing,
  rate: CHANGES,
});

/** The position that the next piece takes, and how many pieces wait to be fetched. */
const handoverWindow = z.object({ next: count, waiting: count });
export type HandoverWindow = z.infer<typeof handoverWindow>;

export const getHandoverWindow = defineEndpoint({
  method: 'GET',
  path: '/handovers/:deviceId',
  input: device,
  output: handoverWindow,
  rate: PER_PIECE,
});

export const givePiece = defineEndpoint({
  method: 'PUT',
  path: '/handovers/:deviceId/pieces/:position',
  input: device.extend({ position, bytes: sealedPiece }),
  output: handoverWindow,
  binary: 'input',
  rate: PER_PIECE,
  maxBodyBytes: MAX_PIECE_BYTES,
});
export type GivenPiece = z.infer<typeof givePiece.input>;

/** Also deletes the pieces before this one, which the device must have saved. */
export const takePiece = defineEndpoint({
  method: 'POST',
  path: '/link/pieces/:position',
  input: z.object({ position }),
  output: sealedPiece,
  binary: 'output',
  rate: PER_PIECE,
});

/** The new device has all that it wants, or takes its offer back. */
export const finishLink = defineEndpoint({
  method: 'DELETE',
  path: '/link',
  input: nothing,
  output: nothing,
  rate: CHANGES,
});
