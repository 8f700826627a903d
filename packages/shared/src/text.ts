import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes };

/** Holds the longest emoji, yet stops a pile of combining marks from counting as one character. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export const fitsGraphemes = (text: string, max: number): boolean =>
  text.length <= max ||
  (text.length <= max * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= max);

/** A string whose length is counted as a reader would count it. */
export const graphemes = (min: number, max: number) =>
  z
    .string()
    .refine((text) => fitsGraphemes(text, max), {
      error: `Expected at most ${max} characters`,
      abort: true,
    })
    .refine(
      (text) => min === 0 || firstGraphemes(text, min - 1) !== text,
      `Expected at least ${min} characters`,
    );

/** The start of a text, never cut inside an emoji or an accented letter. */
export function firstGraphemes(text: string, count: number): string {
  let taken = 0;
  for (const { index } of graphemeSegments(text)) {
    if (taken === count) return text.slice(0, index);
    taken += 1;
  }
  return text;
}

// Joiners and emoji tags are format characters too, but Persian, Indic scripts and flags need them.
const CONTROLS = /(?!\u200C|\u200D|[\u{E0020}-\u{E007F}])[\p{Cc}\p{Cf}\p{Cs}]/gu;
const VISIBLE = /[^\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** One line that cannot reorder the text around it. A name that draws nothing becomes empty. */
export function cleanName(typed: string): string {
  const name = typed
    .replace(/\s/g, ' ')
    .replace(CONTROLS, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
  return VISIBLE.test(name) ? name : '';
}

const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** A text runs the way of its first letter. */
export function textDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT.test(firstLetter) ? 'rtl' : 'ltr';
}

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lays out the digits of every script in a row, from zero to nine. */
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (isDigit(zero - 1)) zero -= 1;
  return (codePoint - zero) % 10;
}

export const toAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)));

/** Undoes what keyboards and pasting do to an identifier: width, case, digits and hidden marks. */
export const foldTyped = (typed: string): string =>
  toAsciiDigits(typed.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
