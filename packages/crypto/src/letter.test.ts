import * as nodeCrypto from 'node:crypto';
import { toUtf8 } from '@waxwing/shared/bytes';
import { describe, expect, it } from 'vitest';
import { CryptoError } from './errors';
import { hpkeOpen, hpkeSeal } from './hpke';
import { openLetter, sealLetter } from './letter';
import { createNodePrimitives } from './node-primitives';
import { withoutVersion, withVersion } from './version';

const primitives = createNodePrimitives(nodeCrypto);
const signingKeys = await primitives.generateSigningKeys();
const agreementKeys = await primitives.generateAgreementKeys();
const content = toUtf8('Meet at noon');
const context = 'envelope 1';
const sealing = { signingKeys, recipientKey: agreementKeys.publicKey, context };
const opening = { agreementKeys, senderKey: signingKeys.publicKey, context };
const letter = await sealLetter(primitives, sealing, content);

describe('a letter', () => {
  it('opens for its recipient', async () => {
    expect(await openLetter(primitives, opening, letter)).toEqual(content);
  });

  it('does not open for another device, from another sender or in another context', async () => {
    for (const change of [
      { agreementKeys: await primitives.generateAgreementKeys() },
      { senderKey: (await primitives.generateSigningKeys()).publicKey },
      { context: 'envelope 2' },
    ]) {
      const opened = openLetter(primitives, { ...opening, ...change }, letter);
      await expect(opened).rejects.toMatchObject({ reason: 'bad-ciphertext' });
    }
  });

  it('does not open with any byte changed', async () => {
    for (const position of letter.keys()) {
      const altered = letter.with(position, letter[position] ^ 0x80);
      await expect(openLetter(primitives, opening, altered)).rejects.toThrow(CryptoError);
    }
  });

  it('cannot be passed on by its recipient as if written to someone else', async () => {
    const third = await primitives.generateAgreementKeys();
    const addressTo = ({ publicKey }) => [signingKeys.publicKey, publicKey, context];
    const label = 'letter seal';
    const sealed = withoutVersion(letter);
    const signed = await hpkeOpen(
      primitives,
      agreementKeys,
      label,
      addressTo(agreementKeys),
      sealed,
    );
    const passedOn = await hpkeSeal(primitives, third.publicKey, label, addressTo(third), signed);

    await expect(
      openLetter(primitives, { ...opening, agreementKeys: third }, withVersion(passedOn)),
    ).rejects.toMatchObject({ reason: 'bad-signature' });
  });

  it('of a later version is told apart from a damaged one', async () => {
    await expect(openLetter(primitives, opening, letter.with(0, 2))).rejects.toMatchObject({
      reason: 'unknown-version',
    });
  });
});
