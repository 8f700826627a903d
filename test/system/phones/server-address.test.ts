import { transformFileSync } from '@babel/core';
import { afterEach, expect, test, vi } from 'vitest';
import { APP } from './projects';

afterEach(() => vi.unstubAllEnvs());

function compileEntry(envName, address) {
  vi.stubEnv('WAXWING_SERVER_URL', address);
  return transformFileSync(`${APP}/index.js`, { cwd: APP, envName }).code;
}

test('the address is tidied and written into the entry point', () => {
  const code = compileEntry('production', ' HTTPS://Chat.Example.com/ ');
  expect(code).toContain('("https://chat.example.com")');
});

test('a debug build may use cleartext', () => {
  expect(compileEntry('development', 'http://localhost:8080')).toContain(
    '("http://localhost:8080")',
  );
});

test.each([
  undefined,
  'chat.example.com',
  'http://chat.example.com',
  'https://me:secret@chat.example.com',
])('a release build refuses the address %s', (address) => {
  expect(() => compileEntry('production', address)).toThrow('Set WAXWING_SERVER_URL');
});
