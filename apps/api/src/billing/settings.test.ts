import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { billingSettings } from './settings';

const { PLAY_SERVICE_ACCOUNT, STORE_TESTERS } = billingSettings;

test("a service account's key file is read as Google writes it", () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const file = {
    type: 'service_account',
    client_email: 'billing@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const { email, key } = PLAY_SERVICE_ACCOUNT.parse(JSON.stringify(file, null, 2));
  expect([email, key.equals(privateKey)]).toEqual(['billing@example.com', true]);
});

test('a bad value is refused with what is expected', () => {
  expect(() => PLAY_SERVICE_ACCOUNT.parse('play-key.json')).toThrow('JSON key');
  expect(() => STORE_TESTERS.parse('ana@example.com; ben@example.com')).toThrow('commas between');
});
