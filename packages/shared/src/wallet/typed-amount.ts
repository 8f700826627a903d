import { Refusal } from '../errors';
import { foldTyped } from '../text';

/** In threes or, as in India, in twos before the last three, with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([ ,.'’٬،、])(?:\d{2,3}\1)*\d{3}$/;

/**
 * A whole number as someone typed it. "1,000" is a thousand unless the comma is their
 * `decimalMark`: then it could mean one, and money is not moved on a guess.
 */
export function parseAmount(typed: string, decimalMark: string): number {
  // Folding would read 10² as 102.
  if (/\p{No}/u.test(typed)) throw new Refusal('NOT_A_WHOLE_NUMBER');
  const text = foldTyped(typed).replace(/\s+/g, ' ');
  if (/^[+-]?\d+$/.test(text)) return Number(text);
  if (!GROUPED.test(text)) throw new Refusal('NOT_A_WHOLE_NUMBER');
  if (text.split(decimalMark).length === 2) throw new Refusal('AMBIGUOUS_NUMBER');
  return Number(text.replace(/\D/g, ''));
}
