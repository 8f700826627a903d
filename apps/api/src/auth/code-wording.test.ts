import { LANGUAGES } from '@waxwing/shared/languages';
import { expect, test } from 'vitest';
import { codeWording } from './code-wording';

test.each(LANGUAGES)('a sign-in code in %s stands apart, and fits one SMS', (language) => {
  const text = codeWording('sign-in', language).message('123456');
  expect(text).toMatch(/\b123456\b/);
  expect(text.length).toBeLessThanOrEqual(70);
});

test.each([undefined, 'fi', 'constructor'])('the language %s gets English', (language) => {
  expect(codeWording('sign-in', language).subject).toBe('Your Waxwing code');
});
