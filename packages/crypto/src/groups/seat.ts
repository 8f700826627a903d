import { toBase64 } from '@waxwing/shared/bytes';
import type { Candidate } from '@waxwing/shared/groups/endpoints';
import type { Newcomer, SealingKey, Voucher } from '@waxwing/shared/groups/entries';
import type { KeyPair, Primitives } from '../primitives';
import { idOf, signStatement, statementHolds } from './base64';

export interface SeatKeys {
  signing: KeyPair;
  sealing: KeyPair;
}

export async function generateSeatKeys(primitives: Primitives): Promise<SeatKeys> {
  const [signing, sealing] = await Promise.all([
    primitives.generateSigningKeys(),
    primitives.generateAgreementKeys(),
  ]);
  return { signing, sealing };
}

/** Made from the seat's first key, so that nobody can take the id of a member who has gone. */
export const seatIdOf = (primitives: Primitives, firstSigningKey: string) =>
  idOf(primitives, 'seat id', firstSigningKey);

const sealingStatement = (groupId: string, publicKey: string) => ({
  label: 'sealing key',
  value: [groupId, publicKey],
});

export async function signSealingKey(
  primitives: Primitives,
  groupId: string,
  { signing, sealing }: SeatKeys,
): Promise<SealingKey> {
  const publicKey = toBase64(sealing.publicKey);
  const signature = await signStatement(primitives, signing, sealingStatement(groupId, publicKey));
  return { publicKey, signature };
}

export const sealingKeyHolds = (
  primitives: Primitives,
  groupId: string,
  signingKey: string,
  { publicKey, signature }: SealingKey,
) => statementHolds(primitives, signingKey, sealingStatement(groupId, publicKey), signature);

const voucherStatement = (groupId: string, signingKey: string, voucher: Voucher) => ({
  label: 'newcomer',
  value: [groupId, signingKey, voucher],
});

/** An invite link or a member, with the keys by which it speaks for a new seat. */
export interface Sponsor {
  voucher: Voucher;
  keys: KeyPair;
}

export async function sponsorSeat(
  primitives: Primitives,
  groupId: string,
  { voucher, keys }: Sponsor,
  seatKeys: SeatKeys,
): Promise<Candidate> {
  const signingKey = toBase64(seatKeys.signing.publicKey);
  const statement = voucherStatement(groupId, signingKey, voucher);
  return {
    newcomer: { signingKey, voucher, signature: await signStatement(primitives, keys, statement) },
    sealingKey: await signSealingKey(primitives, groupId, seatKeys),
  };
}

export const voucherHolds = (
  primitives: Primitives,
  groupId: string,
  sponsorKey: string,
  { signingKey, voucher, signature }: Newcomer,
) =>
  statementHolds(primitives, sponsorKey, voucherStatement(groupId, signingKey, voucher), signature);
