import { Refusal } from '@waxwing/shared/errors';
import { uuid } from '@waxwing/shared/fields';
import { MAX_MENTIONS, MAX_TEXT_GRAPHEMES } from '@waxwing/shared/messages/limits';
import { fitsGraphemes, graphemes } from '@waxwing/shared/text';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

/** Makes each `@name` in the text stand for a seat. With no offsets, it outlasts any editing. */
const mention = z.object({ seatId: uuid, name: graphemes(1, 100) });
export type Mention = z.infer<typeof mention>;

export const words = z.object({
  body: graphemes(1, MAX_TEXT_GRAPHEMES),
  mentions: z.array(mention).max(MAX_MENTIONS).optional(),
});
export type Words = z.infer<typeof words>;

export const mentionText = ({ name }: Pick<Mention, 'name'>) => `@${name}`;

/** A mention that the text does not show calls nobody. */
export const mentionsIn = ({ body, mentions = [] }: Words) =>
  mentions.filter((mention) => body.includes(mentionText(mention)));

export function parseWords(typed: string, picked?: Mention[]): Words {
  const body = typed.trim();
  if (!body) throw new Refusal('TEXT_EMPTY');
  if (!fitsGraphemes(body, MAX_TEXT_GRAPHEMES)) throw new Refusal('TEXT_TOO_LONG');
  const mentions = uniqBy(mentionsIn({ body, mentions: picked }), ({ seatId }) => seatId);
  if (mentions.length > MAX_MENTIONS) throw new Refusal('TOO_MANY_MENTIONS');
  return { body, mentions: mentions.length > 0 ? mentions : undefined };
}
