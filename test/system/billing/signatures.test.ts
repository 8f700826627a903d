import { SignedDataVerifier } from '@apple/app-store-server-library';
import { appStoreVerifier } from '@waxwing/api/billing/app-store/verifier';
import { realStores } from '@waxwing/api/billing/stores';
import { createChain, createRoot } from '@waxwing/dev/stores/certificates';
import { expect, test } from 'vitest';

const APP_ID = 42;
const settings = { APP_STORE_APP_ID: APP_ID };
const [root, otherRoot] = await Promise.all([createRoot(), createRoot()]);
const [chain, otherChain] = await Promise.all([createChain(root), createChain(otherRoot)]);

const ours = appStoreVerifier(settings, root.certificate.fingerprint256);
const apples = ['Production', 'Sandbox'].map(
  (environment) =>
    new SignedDataVerifier([root.certificate.raw], false, environment, 'app.waxwing', APP_ID),
);

const app = { bundleId: 'app.waxwing', environment: 'Production' };
const signedDate = Date.UTC(2027, 0, 1);
const sale = {
  ...app,
  signedDate,
  transactionId: '1',
  originalTransactionId: '1',
  productId: 'coins_100',
  quantity: 1,
  purchaseDate: signedDate,
};

const accepts = (verdict) =>
  verdict.then(
    () => true,
    () => false,
  );
const underFlawed = async (flaws) => (await createChain(root, flaws)).sign(sale);
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

test.each([
  ['a sound transaction', true, () => chain.sign(sale)],
  ['one from the sandbox', true, () => chain.sign({ ...sale, environment: 'Sandbox' })],
  [
    'a certificate that expired since',
    true,
    () => underFlawed({ signer: { notAfter: new Date('2027-01-02') } }),
  ],
  [
    'a certificate that had expired',
    false,
    () => underFlawed({ signer: { notAfter: new Date('2026-01-01') } }),
  ],
  ['one from Xcode', false, () => chain.sign({ ...sale, environment: 'Xcode' })],
  ['one from local testing', false, () => chain.sign({ ...sale, environment: 'LocalTesting' })],
  ["another app's", false, () => chain.sign({ ...sale, bundleId: 'com.example' })],
  ['another root', false, () => otherChain.sign(sale)],
  [
    'another chain ending in our root',
    false,
    () => otherChain.sign(sale, otherChain.x5c.with(2, chain.x5c[2])),
  ],
  [
    'another signer above our authority',
    false,
    () => otherChain.sign(sale, chain.x5c.with(0, otherChain.x5c[0])),
  ],
  ['another key under our chain', false, () => otherChain.sign(sale, chain.x5c)],
  ['a short chain', false, () => chain.sign(sale, chain.x5c.slice(0, 2))],
  ['an unmarked signer', false, () => underFlawed({ signer: { mark: undefined } })],
  ['an unmarked authority', false, () => underFlawed({ authority: { mark: undefined } })],
  ['an authority that may not certify', false, () => underFlawed({ authority: { ca: false } })],
  [
    'a changed payload',
    false,
    async () =>
      (await chain.sign(sale))
        .split('.')
        .with(1, encode({ ...sale, quantity: 9 }))
        .join('.'),
  ],
  ['no signature', false, () => `${encode({ alg: 'none', x5c: chain.x5c })}.${encode(sale)}.`],
  ['plain text', false, () => 'receipt'],
])("we agree with Apple's verifier on %s: %s", async (_, isSound, make) => {
  const jws = await make();
  expect({
    ours: await accepts(ours.transaction(jws)),
    apples: await accepts(Promise.any(apples.map((each) => each.verifyAndDecodeTransaction(jws)))),
  }).toEqual({ ours: isSound, apples: isSound });
});

test.each([
  [{ appAppleId: APP_ID }, true],
  [{ environment: 'Sandbox' }, true],
  [{ appAppleId: 7 }, false],
  [{ appAppleId: APP_ID, bundleId: 'com.example' }, false],
])("we agree with Apple's verifier on a notification for %o: %s", async (data, isSound) => {
  const jws = await chain.sign({ notificationType: 'TEST', signedDate, data: { ...app, ...data } });
  expect({
    ours: await accepts(ours.notification(jws)),
    apples: await accepts(Promise.any(apples.map((each) => each.verifyAndDecodeNotification(jws)))),
  }).toEqual({ ours: isSound, apples: isSound });
});

test("a deployed server's check refuses the local store's receipts", async () => {
  const verdict = realStores(settings).appStore.transaction(await chain.sign(sale));
  await expect(verdict).rejects.toMatchObject({ code: 'BAD_RECEIPT' });
});
