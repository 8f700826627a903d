import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], globalSetup: string[] = []) => ({
  test: {
    name,
    include,
    globalSetup,
    // Generous, because no test measures time and a small machine runs several at once.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    // Loading the server costs more than most tests, and no test changes a module.
    isolate: false,
    expect: { poll: { timeout: 45_000, interval: 40 } },
  },
});

/** Live media cannot wait for a core, so it gets the machine to itself. */
const afterTheOthers = (config: ReturnType<typeof project>) => ({
  test: { ...config.test, sequence: { groupOrder: 1 } },
});

const BUILD_PHONE = ['test/support/browser/global-setup.ts'];

const CALL_TESTS = 'test/browser/calls/*.test.ts';
const CLUSTER_TESTS = 'test/deployment/{cluster,faults}/*.test.ts';

export default defineConfig({
  test: {
    // One more than there are cores, since tests wait out real timers for much of their time.
    // More than three would use up the 100 connections of a stock PostgreSQL.
    maxWorkers: Math.min(availableParallelism() + 1, 3),
    projects: [
      project('unit', ['{apps,packages}/*/src/**/*.test.ts']),
      project('system', ['test/system/**/*.test.ts']),
      project('browser', ['test/browser/**/*.test.ts', `!${CALL_TESTS}`], BUILD_PHONE),
      afterTheOthers(project('calls', [CALL_TESTS], BUILD_PHONE)),
      afterTheOthers(
        project('deployment', ['test/deployment/**/*.test.ts', `!${CLUSTER_TESTS}`], BUILD_PHONE),
      ),
      project('cluster', [CLUSTER_TESTS], ['test/deployment/build-server.ts']),
    ],
  },
});
