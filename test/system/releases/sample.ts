import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { SqlStatement, SqlValue } from '@waxwing/client/parts';
import { memorySql } from '@waxwing/dev/stand-ins/memory-sql';
import { fromBase64, toBase64 } from '@waxwing/shared/bytes';
import type { Person } from '../../support/people';

type Storage = Awaited<ReturnType<typeof copyStorage>>;

/** What one release stored on a server and three phones, in the middle of their conversations. */
interface Sample {
  recordedAt: number;
  groupId: string;
  database: string;
  phones: { nickname: string; address: string; shown: object; storage: Storage }[];
}

const FOLDER = new URL('samples/', import.meta.url);
const SUFFIX = '.json.gz';

/** The tokens in every sample are signed with it. */
export const AUTH_SECRET = 'for the samples of released formats, and nothing else';

export const PHOTO = Uint8Array.of(1, 2, 3);

export const sampledVersions = () => readdirSync(FOLDER).map((name) => name.replace(SUFFIX, ''));

export const readSample = (version: string) =>
  JSON.parse(gunzipSync(readFileSync(new URL(version + SUFFIX, FOLDER))).toString()) as Sample;

export const writeSample = (version: string, sample: Sample) =>
  writeFileSync(new URL(version + SUFFIX, FOLDER), gzipSync(JSON.stringify(sample)));

/** All that a phone shows its owner with no network. */
export async function shownOn({ account, messenger }: Person) {
  const { conversations, messages, groups, contacts, ownDevices, devices, wallet } = messenger;
  const chats = (await conversations.list()).map(async (chat) => ({
    ...chat,
    messages: await messages.page(chat.id),
    group: await groups.get(chat.id),
  }));
  return {
    account,
    fingerprint: await devices.fingerprint(),
    devices: await ownDevices.list(),
    contacts: await contacts.list(),
    balances: await wallet.balances(),
    chats: await Promise.all(chats),
    found: await messages.search('waxwings', { limit: 10 }),
  };
}

export async function copyStorage({ sql, files, keyStore, settingsStore }: Person) {
  const schema = await sql.query<Record<'type' | 'name' | 'sql', string>>(
    'SELECT * FROM sqlite_master WHERE sql IS NOT NULL',
    [],
  );
  const statements = schema.map((item): SqlStatement => [item.sql, []]);
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    for (const row of await sql.query<Record<string, SqlValue>>(`SELECT * FROM ${name}`, [])) {
      const values = Object.values(row);
      statements.push([`INSERT INTO ${name} VALUES (${values.map(() => '?').join()})`, values]);
    }
  }
  const stored = (await files.paths()).map(
    async (path) => [path, toBase64((await files.read(path)) ?? new Uint8Array())] as const,
  );
  return {
    statements,
    files: await Promise.all(stored),
    keys: [...keyStore.entries],
    settings: [...settingsStore.entries],
  };
}

/** Call it while the app is closed. */
export async function restoreStorage(
  phone: Person,
  { statements, files, keys, settings }: Storage,
) {
  phone.sql = await memorySql();
  await phone.sql.batch(statements);
  for (const [path, bytes] of files) await phone.files.write(path, fromBase64(bytes));
  for (const [name, value] of keys) await phone.keyStore.set(name, value);
  for (const [name, value] of settings) await phone.settingsStore.set(name, value);
}
