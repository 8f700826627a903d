import { join } from 'node:path';
import { startApi } from './api';
import { gatherCrowd } from './crowd/gather';
import type { CrowdOrder } from './crowd/order';
import { prepareDatabase, readDatabaseId } from './database';
import { Inbox } from './inbox/inbox';
import type { Listener } from './loopback';
import type { Resources } from './resources';
import { SAMPLE_PEOPLE } from './samples/cast';
import { startSamplePerson } from './samples/sample-person';
import type { SiteOptions } from './site/site';

interface DevOptions {
  databaseUrl: string;
  port: number;
  /** Where the sample people's phones keep their storage between runs. */
  dataDirectory: string;
  pagesDirectory?: string;
  serveSite: (options: SiteOptions) => Promise<Listener>;
}

/** Starts all that `npm run dev` runs, and answers with the dev page's address. */
export async function startDev(resources: Resources, options: DevOptions): Promise<string> {
  const { databaseUrl, port, dataDirectory, pagesDirectory, serveSite } = options;
  await prepareDatabase(databaseUrl);
  const databaseId = await readDatabaseId(databaseUrl);
  const inbox = new Inbox();
  const server = await startApi(resources, databaseUrl, inbox, pagesDirectory);
  const { url: apiUrl, storeUrl, pushService } = server;
  const gather = (order: CrowdOrder) => gatherCrowd(server, order);
  const site = resources.own(
    await serveSite({ apiUrl, storeUrl, pushService, port, inbox, databaseId, gather }),
  );

  for (const person of SAMPLE_PEOPLE) {
    const directory = join(dataDirectory, databaseId, person.publicId);
    await startSamplePerson(resources, person, { apiUrl, inbox, directory });
  }
  return site.url;
}
