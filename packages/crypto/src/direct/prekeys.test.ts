import * as nodeCrypto from 'node:crypto';
import { ONE_TIME_PREKEY_STOCK, SIGNED_PREKEY_LIFETIME_MS } from '@waxwing/shared/direct/limits';
import { describe, expect, it } from 'vitest';
import { createNodePrimitives } from '../node-primitives';
import { EMPTY_VAULT, restock, SIGNED_PREKEYS_KEPT, spendPrekeys } from './prekeys';

const primitives = createNodePrimitives(nodeCrypto);
const signingKeys = await primitives.generateSigningKeys();
const plan = (vault, stock, now = 0) => restock(primitives, vault, { signingKeys, stock, now });

const empty = { signedId: 0, highestId: 0, oneTimeCount: 0 };
const first = await plan(EMPTY_VAULT, empty);
const full = {
  signedId: first.upload.signed.id,
  highestId: first.upload.oneTime.at(-1).id,
  oneTimeCount: first.upload.oneTime.length,
};

describe('restocking prekeys', () => {
  it('does nothing while the server has enough', async () => {
    expect(await plan(first.vault, full)).toBeUndefined();
  });

  it('tops a low stock up with new ids, and keeps the secrets of those handed out', async () => {
    const { vault, upload } = await plan(first.vault, { ...full, oneTimeCount: 4 });
    expect(upload.signed).toEqual(first.upload.signed);
    expect(upload.oneTime).toHaveLength(ONE_TIME_PREKEY_STOCK - 4);
    expect(upload.oneTime[0].id).toBeGreaterThan(full.highestId);
    expect(vault.oneTime).toEqual(expect.arrayContaining(first.vault.oneTime));
  });

  it('offers the same signed prekey again after an upload that never arrived', async () => {
    const { vault, upload } = await plan(first.vault, empty);
    expect(upload.signed).toEqual(first.upload.signed);
    expect(vault.signed).toHaveLength(1);
  });

  it('starts afresh when the server holds prekeys whose secrets the vault lacks', async () => {
    const { upload } = await plan(first.vault, { ...full, highestId: 90 });
    expect(upload.signed.id).toBe(91);
    expect(upload.oneTime).toHaveLength(ONE_TIME_PREKEY_STOCK);
  });

  it('replaces the signed prekey weekly, and forgets one after four more weeks', async () => {
    const spend = (vault) => () => spendPrekeys(vault, 'session', { signedId: full.signedId });
    let { vault } = first;
    for (let week = 1; week <= SIGNED_PREKEYS_KEPT; week += 1) {
      expect(spend(vault)).not.toThrow();
      ({ vault } = await plan(vault, full, week * SIGNED_PREKEY_LIFETIME_MS));
    }
    expect(spend(vault)).toThrow(expect.objectContaining({ reason: 'unknown-prekey' }));
  });
});
