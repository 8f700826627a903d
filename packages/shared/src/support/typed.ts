import { Refusal } from '../errors';
import { cleanName, countGraphemes, fitsGraphemes } from '../text';
import { MAX_WORDS_GRAPHEMES, MIN_FEEDBACK_GRAPHEMES } from './limits';
import type { ReportReason } from './report';

const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Prose as it is counted and kept. It is empty if it would draw nothing. */
export function cleanWords(typed: string): string {
  return cleanName(typed) && typed.replace(UNPRINTABLE, '').trim();
}

function checkWords(typed: string): string {
  const words = cleanWords(typed);
  if (!fitsGraphemes(words, MAX_WORDS_GRAPHEMES)) throw new Refusal('WORDS_TOO_LONG');
  return words;
}

export function checkFeedback(typed: string): string {
  const words = checkWords(typed);
  if (countGraphemes(words) < MIN_FEEDBACK_GRAPHEMES) throw new Refusal('FEEDBACK_TOO_SHORT');
  return words;
}

export function checkReason(typed: string): string {
  const words = checkWords(typed);
  if (!words) throw new Refusal('REASON_NEEDED');
  return words;
}

/** Words are optional, unless no listed reason says what is wrong. */
export const checkReportWords = (reason: ReportReason, typed: string): string =>
  reason === 'other' ? checkReason(typed) : checkWords(typed);
