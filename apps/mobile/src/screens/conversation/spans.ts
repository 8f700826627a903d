import { mentionText, type Words } from '@waxwing/client/conversations/words';
import { escapeRegExp, sortBy } from 'es-toolkit';
import { find, registerCustomProtocol } from 'linkifyjs';

registerCustomProtocol('waxwing');

export type Span =
  | { kind: 'plain'; text: string }
  | { kind: 'mention'; text: string }
  | { kind: 'link'; text: string; href: string };

/** A page, a mail or a group to join. Any other scheme would hand a stranger's text to some app. */
const OPENABLE = /^(https?|mailto|waxwing):/i;

/** With these a text can show one address and hold another. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/;

/** Latin letters among their Cyrillic or Greek doubles, in one part of a name. */
const isLookalike = (address: string) =>
  address.split(/\P{L}/u).some((word) => /[a-z]/i.test(word) && /[\u0370-\u052F]/.test(word));

export function linksIn(text: string) {
  if (DIRECTION_OVERRIDES.test(text)) return [];
  return find(text, { defaultProtocol: 'https' }).filter(
    ({ href, value }) => OPENABLE.test(href) && !isLookalike(value),
  );
}

function withMentions(text: string, names: string[]): Span[] {
  if (names.length === 0) return [{ kind: 'plain', text }];
  return text
    .split(new RegExp(`(${names.map(escapeRegExp).join('|')})`))
    .map((part, index) => ({ kind: index % 2 ? 'mention' : 'plain', text: part }));
}

/** Cuts a text where its style changes. Joined again, the spans are the text. */
export function toSpans({ body, mentions = [] }: Words): Span[] {
  const names = sortBy(mentions, [({ name }) => -name.length]).map(mentionText);
  const spans: Span[] = [];
  let done = 0;
  for (const { start, end, href } of linksIn(body)) {
    spans.push(...withMentions(body.slice(done, start), names));
    spans.push({ kind: 'link', text: body.slice(start, end), href });
    done = end;
  }
  return [...spans, ...withMentions(body.slice(done), names)].filter(({ text }) => text);
}
