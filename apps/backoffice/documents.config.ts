import mustache from 'mustache';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';

const DOCUMENTS = [
  {
    name: 'terms',
    tab: 'Terms',
    title: 'Terms of use',
    lead: 'These terms are between you and {{legalName}}. You accept them by signing in.',
    inForceFrom: '9 January 2027',
  },
  {
    name: 'privacy',
    tab: 'Privacy',
    title: 'Privacy policy',
    lead: 'We cannot read your chats. This page lists what we do know, and for how long.',
    inForceFrom: '9 January 2027',
  },
  {
    name: 'delete-account',
    tab: 'Delete account',
    title: 'Delete your account',
    lead: 'You do not need the app, only the number or e-mail address that you sign in with.',
  },
];

/** The build fills these in, and leaves the curly ones for the server. */
const BUILD_TAGS: [string, string] = ['[[', ']]'];

function frame(content: string, path: string) {
  const document = DOCUMENTS.find(({ name }) => path === `/${name}.html`);
  if (!document) return content;
  const tabs = DOCUMENTS.map((one) => ({ ...one, current: one === document && 'page' }));
  const layout = readFileSync(join(import.meta.dirname, 'src/document.html'), 'utf8');
  return mustache.render(layout, { ...document, content, tabs }, {}, BUILD_TAGS);
}

/** Puts each public page's text into the head, header and footer that they share. */
export const documents = (): Plugin => ({
  name: 'documents',
  transformIndexHtml: { order: 'pre', handler: (html, { path }) => frame(html, path) },
});
