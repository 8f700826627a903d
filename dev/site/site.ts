import { build, createServer, mergeConfig, preview } from 'vite';
import type { InlineConfig, Plugin, PreviewServer, ViteDevServer } from 'vite';
import { LOOPBACK, type Listener } from '../loopback';
import { SetupError } from '../setup-error';
import { bundlerConfig } from './bundler-config';
import { devRoutes, type DevFacts } from './routes';

export interface SiteOptions extends DevFacts {
  apiUrl: string;
  /** Without the local store, phones list its products and can buy none. */
  storeUrl?: string;
  port: number;
}

function servingConfig({ apiUrl, storeUrl, port, ...facts }: SiteOptions): InlineConfig {
  // The API serves phones and so has no CORS. A browser reaches it through the page's own origin.
  const api = { target: apiUrl, ws: true, rewrite: (path: string) => path.slice('/api'.length) };
  const proxy = { '/api/': api, ...(storeUrl && { '/store/': storeUrl }) };
  const serving = { host: LOOPBACK, port, strictPort: true, proxy };
  return { plugins: [devRoutes(facts)], server: serving, preview: serving };
}

const asListener = (server: ViteDevServer | PreviewServer): Listener => ({
  url: new URL(String(server.resolvedUrls?.local[0])).origin,
  close: () => server.close(),
});

/** Serves the pages from source, and updates them as files change. */
export async function serveSource(options: SiteOptions): Promise<Listener> {
  const server = await createServer(
    mergeConfig(bundlerConfig('development'), servingConfig(options)),
  );
  try {
    return asListener(await server.listen());
  } catch (error) {
    await server.close();
    throw new SetupError(`${(error as Error).message}. To use another port, set DEV_PORT.`);
  }
}

export async function buildSite(outDir: string) {
  await build(mergeConfig(bundlerConfig('production'), { build: { outDir, emptyOutDir: true } }));
}

/** Vite would gzip some 15 MB again for every phone, which costs more than the phone's start. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export async function serveBuild(outDir: string, options: SiteOptions): Promise<Listener> {
  const built: InlineConfig = {
    configFile: false,
    appType: 'mpa',
    logLevel: 'silent',
    build: { outDir },
    plugins: [uncompressed],
  };
  return asListener(await preview(mergeConfig(built, servingConfig(options))));
}
