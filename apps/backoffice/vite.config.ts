import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { documents } from './documents.config';

const root = import.meta.dirname;
const pages = readdirSync(root).filter((name) => name.endsWith('.html'));

export default defineConfig({
  root,
  // The server may stand behind a path, as it does in development.
  base: './',
  plugins: [documents(), react()],
  build: {
    // The content security policy takes fonts only as files.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: pages.map((name) => join(root, name)),
    },
  },
});
