import { Refusal } from '../errors';
import { cleanName, fitsGraphemes } from '../text';
import { MAX_DESCRIPTION_GRAPHEMES, MAX_GROUP_NAME_GRAPHEMES } from './limits';

/** The name as it is kept, from what was typed. */
export function checkGroupName(typed: string): string {
  const name = cleanName(typed);
  if (!name || !fitsGraphemes(name, MAX_GROUP_NAME_GRAPHEMES)) throw new Refusal('BAD_GROUP_NAME');
  return name;
}

export function checkDescription(typed: string): string {
  const text = typed.trim();
  if (!fitsGraphemes(text, MAX_DESCRIPTION_GRAPHEMES)) throw new Refusal('DESCRIPTION_TOO_LONG');
  return text;
}
