import { expect, test } from 'vitest';
import { toSpans } from './spans';

const linksOf = (body) => toSpans({ body }).flatMap((span) => span.href ?? []);

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(at example.org/map)', 'https://example.org/map'],
  [
    '👩‍👩‍👧 https://en.wikipedia.org/wiki/Waxwing_(bird)!',
    'https://en.wikipedia.org/wiki/Waxwing_(bird)',
  ],
  ['Write to ana@example.com', 'mailto:ana@example.com'],
  ['https://пример.рф/путь', 'https://пример.рф/путь'],
  ['Join waxwing://join/aB-9_x-', 'waxwing://join/aB-9_x-'],
  ['Join waxwing://join/aB-9_x_', 'waxwing://join/aB-9_x_'],
])('%s links to %s, and keeps every character', (body, href) => {
  expect(linksOf(body)).toEqual([href]);
  expect(
    toSpans({ body })
      .map(({ text }) => text)
      .join(''),
  ).toBe(body);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'intent://scan/#Intent;end',
  'https://\u0430pple.com',
  '\u202Ehttps://example.com/moc.knab',
])('%j is not a link', (body) => {
  expect(linksOf(body)).toEqual([]);
});

test('the longer of two names wins, and a name is never a pattern', () => {
  const mentions = [{ name: 'Ana' }, { name: 'Ana María' }, { name: '.*' }];
  expect(toSpans({ body: '@Ana María and @Ana, @Ben', mentions })).toEqual([
    { kind: 'mention', text: '@Ana María' },
    { kind: 'plain', text: ' and ' },
    { kind: 'mention', text: '@Ana' },
    { kind: 'plain', text: ', @Ben' },
  ]);
});
