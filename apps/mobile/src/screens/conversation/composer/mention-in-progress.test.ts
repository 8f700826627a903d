import { expect, test } from 'vitest';
import { mentionInProgress } from './mention-in-progress';

const at = (marked) => mentionInProgress(marked.replace('|', ''), marked.indexOf('|'));

test.each([
  ['@|', '', '@Ana María '],
  ['Ask @an| about it', 'an', 'Ask @Ana María about it'],
  ['请问＠安|', '安', '请问@Ana María '],
])('%s begins a mention', (marked, typed, finished) => {
  expect(at(marked).typed).toBe(typed);
  expect(at(marked).finish({ name: 'Ana María' })).toBe(finished);
});

test.each(['ana@exa|', '@Ana |', '| @Ana'])('%s begins none', (marked) => {
  expect(at(marked)).toBeUndefined();
});
