import { resolve } from 'node:path';
import { build } from 'vite';

const BACKOFFICE = resolve(import.meta.dirname, '../../apps/backoffice');

/** Built and not served from source, so that they run under the server's real security policy. */
export async function buildPages(outDir: string, { watch = false } = {}) {
  const built = await build({
    root: BACKOFFICE,
    logLevel: 'error',
    build: { outDir, emptyOutDir: true, minify: false, watch: watch ? {} : null },
  });
  // A watcher is handed over before its first build.
  if ('on' in built) {
    await new Promise<void>((done) => {
      built.on('event', ({ code }) => {
        if (code === 'END') done();
      });
    });
  }
  return { close: () => ('close' in built ? built.close() : undefined) };
}
