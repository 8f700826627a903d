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

/** Builds the browser phone once, for every project and test file of the run. */
export async function setup({ vitest }: TestProject) {
  const root = vitest.getRootProject();
  if ('siteDirectory' in root.getProvidedContext()) return undefined;
  const directory = await mkdtemp(join(tmpdir(), 'waxwing-site-'));
  // Under Vitest's NODE_ENV, Vite would bundle React's slow development runtime.
  const { NODE_ENV } = process.env;
  if (NODE_ENV === 'test') process.env.NODE_ENV = 'production';
  await buildSite(directory);
  process.env.NODE_ENV = NODE_ENV;
  root.provide('siteDirectory', directory);
  return () => rm(directory, { recursive: true });
}
