import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileStore } from '@waxwing/dev/stand-ins/file-store';
import { expect, onTestFinished, test } from 'vitest';

test("a sample person's storage is read and changed by later runs", async () => {
  const directory = await mkdtemp(join(tmpdir(), 'waxwing-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const open = () => fileStore(join(directory, 'keys.db'));

  await (await open()).set('first', 'one');
  await (await open()).set('second', 'two');
  const { get } = await open();
  expect(await Promise.all(['first', 'second', 'third'].map(get))).toEqual(['one', 'two', null]);
});
