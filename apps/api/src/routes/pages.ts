import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { PAGES } from '@waxwing/shared/support/pages';
import { MINUTE_MS } from '@waxwing/shared/time';
import mustache from 'mustache';
import type { Context } from '../context';
import { pageFacts } from '../support/page-facts';
import type { Router } from './router';

const PAGE_RATE = { count: 60, perMs: MINUTE_MS };

/** Nothing inline and nothing from elsewhere, and no script may turn a string into markup. */
const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
    requireTrustedTypesFor: ["'script'"],
  },
};

/** Serves a build of apps/backoffice. */
export function servePages({ raw }: Router, { settings }: Context, directory: string) {
  const facts = pageFacts(settings);
  for (const name of PAGES) {
    raw.app.get(`/${name}`, { helmet: { contentSecurityPolicy } }, async (request, reply) => {
      await raw.admitAnyone(request, PAGE_RATE);
      const template = await readFile(join(directory, `${name}.html`), 'utf8');
      return reply.type('text/html; charset=utf-8').send(mustache.render(template, facts));
    });
    raw.app.get(`/${name}/`, (_, reply) => reply.redirect(`../${name}`));
  }

  // Each file is named after its content.
  const assets = {
    root: join(directory, 'assets'),
    prefix: '/assets/',
    maxAge: '1y',
    immutable: true,
  };
  void raw.app.register(fastifyStatic, assets);
}
