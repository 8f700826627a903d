import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('every fault in the settings is named at once, without its value', () => {
  const read = () =>
    readSettings({
      DATABASE_URL: 'mysql://root:hunter2@db',
      PORT: 'eighty',
      AUTH_SECRET: ' ',
      TRUSTED_PROXIES: '10.0.0.0/8, any',
    });

  for (const fault of [
    'DATABASE_URL: must',
    'PORT:',
    'AUTH_SECRET: is missing',
    'SMTP_URL',
    'TRUSTED_PROXIES: must',
  ]) {
    expect(read).toThrow(fault);
  }
  expect(read).not.toThrow('hunter2');
});
