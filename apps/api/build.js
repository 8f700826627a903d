import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// Our own packages are TypeScript source, so they go into the bundle. Libraries stay installed.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@waxwing/')),
});
