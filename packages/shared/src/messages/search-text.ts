import { deburr, memoize, minBy, uniq } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { toAsciiDigits } from '../text';

/** More words than anyone types, and few enough that a pasted page costs no more than they do. */
const MAX_SEARCH_TERMS = 16;

/** Enough to read a match in its sentence, and little enough to keep it on a narrow row. */
const LEAD_GRAPHEMES = 24;

/** Hebrew and Arabic vowel points, Arabic stretching, and what draws nothing: writers skip them all. */
const OPTIONAL_MARKS = /(?=[\u0591-\u06FF])\p{M}|\u0640|\p{Default_Ignorable_Code_Point}/gu;

/** Drops case, accents and width. Marks that make another letter, as in Thai or kana, stay. */
export const foldForSearch = (text: string): string =>
  deburr(toAsciiDigits(text.normalize('NFKD')).toLowerCase())
    .replace(OPTIONAL_MARKS, '')
    .replaceAll('ς', 'σ')
    .replaceAll('’', "'")
    .normalize('NFC');

/** Each may stand anywhere in a text, so scripts without spaces need no splitting into words. */
export const searchTerms = (typed: string): string[] =>
  uniq(foldForSearch(typed).match(/\S+/g) ?? []).slice(0, MAX_SEARCH_TERMS);

export const holdsAll = (folded: string, terms: string[]): boolean =>
  terms.every((term) => folded.includes(term));

/** Cuts a text, as it was written, around its first match. */
export function excerpt(text: string, typed: string) {
  const written = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  const folded = written.map(memoize(foldForSearch));
  const sourceOf = folded.flatMap(({ length }, index) => Array<number>(length).fill(index));
  const whole = folded.join('');
  const matches = searchTerms(typed)
    .map((term) => ({ at: whole.indexOf(term), length: term.length }))
    .filter(({ at }) => at >= 0);
  const { at, length } = minBy(matches, (match) => match.at) ?? { at: 0, length: 0 };
  const start = sourceOf[at] ?? 0;
  const end = (sourceOf[at + length - 1] ?? start - 1) + 1;
  const leadStart = Math.max(start - LEAD_GRAPHEMES, 0);
  return {
    lead: (leadStart > 0 ? '…' : '') + written.slice(leadStart, start).join(''),
    match: written.slice(start, end).join(''),
    rest: written.slice(end).join(''),
  };
}
