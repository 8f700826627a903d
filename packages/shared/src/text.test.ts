import { describe, expect, it } from 'vitest';
import { cleanName, firstGraphemes, graphemes, textDirection, toAsciiDigits } from './text';

const FAMILY = '👨‍👩‍👧‍👦';

describe('graphemes', () => {
  it('counts an emoji sequence as one character', () => {
    const schema = graphemes(2, 3);
    const accepted = [0, 1, 2, 3, 4].filter((n) => schema.safeParse(FAMILY.repeat(n)).success);
    expect(accepted).toEqual([2, 3]);
  });

  it('refuses one letter under a thousand marks', () => {
    expect(graphemes(1, 20).safeParse(`a${'\u0301'.repeat(1000)}`).success).toBe(false);
  });

  it('cuts a preview between graphemes', () => {
    expect(firstGraphemes(`e\u0301${FAMILY}🇯🇵!`, 3)).toBe(`e\u0301${FAMILY}🇯🇵`);
    expect(firstGraphemes('hi', 5)).toBe('hi');
  });
});

describe('cleanName', () => {
  it.each([
    ['direction controls', '\u202Eevil\u2066 name\u200F', 'evil name'],
    ['line breaks and runs of spaces', ' Mei\n\t Lin ', 'Mei Lin'],
    ['what a database cannot store', 'a\u0000b\uD800', 'ab'],
    ['a name that draws nothing', '\u3164\u200D\u2800', ''],
  ])('strips %s', (_, typed, clean) => {
    expect(cleanName(typed)).toBe(clean);
  });

  it.each([FAMILY, 'علی\u200Cرضا', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '❤️', '李小龍'])('keeps %s whole', (name) => {
    expect(cleanName(name)).toBe(name);
  });
});

it.each([
  ['שלום John', 'rtl'],
  ['John שלום', 'ltr'],
  ['12:30 🙂 مرحبا', 'rtl'],
  ['123', 'ltr'],
])('runs %s by its first letter', (text, direction) => {
  expect(textDirection(text)).toBe(direction);
});

it('reads the digits of every numbering system', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) =>
      (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(written.length).toBeGreaterThan(50);
  expect(new Set(written.map(toAsciiDigits))).toEqual(new Set(['9876543210']));
});
