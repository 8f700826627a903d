import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSite } from '@waxwing/dev/site/site';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    siteDirectory: string;
  }
}

/** Builds the browser phone once, for every test file of the run. */
export async function setup(project: TestProject) {
  const directory = await mkdtemp(join(tmpdir(), 'waxwing-site-'));
  await buildSite(directory);
  project.provide('siteDirectory', directory);
  return () => rm(directory, { recursive: true });
}
