import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createClient } from '@waxwing/client/client';
import { signUp } from '../accounts/sign-up';
import type { Inbox } from '../inbox/inbox';
import type { Resources } from '../resources';
import { diskFiles } from '../stand-ins/disk-files';
import { fileSql } from '../stand-ins/file-sql';
import { fileStore } from '../stand-ins/file-store';
import { nodeParts } from '../stand-ins/node-parts';
import type { SamplePerson } from './cast';
import { keepAnswering } from './manners';

interface Surroundings {
  apiUrl: string;
  inbox: Inbox;
  directory: string;
}

/** Its storage outlasts the run, or each restart would show its contacts a change of key. */
export async function startSamplePerson(
  { own }: Resources,
  person: SamplePerson,
  { apiUrl, inbox, directory }: Surroundings,
) {
  await mkdir(directory, { recursive: true });
  const client = own(
    createClient({
      ...(await nodeParts(apiUrl)),
      sql: await fileSql(join(directory, 'waxwing.db')),
      files: diskFiles(directory),
      keyStore: await fileStore(join(directory, 'keys.db')),
      settingsStore: await fileStore(join(directory, 'settings.db')),
    }),
  );
  const { messenger } = await signUp(client, {
    ...person,
    address: `${person.publicId}@samples.waxwing.test`,
    readCode: (address) => inbox.codeFor(address),
  });
  own(keepAnswering(messenger, person));
}
