import { uuid } from '@waxwing/shared/fields';
import { z } from 'zod';

const topic = z.object({ kind: z.enum(['direct', 'group', 'request']), id: uuid });

/** What one notification is about: a chat, or someone's request to be my contact. */
export type Topic = z.infer<typeof topic>;

export const noteIdOf = ({ kind, id }: Topic) => `${kind}/${id}`;

export function topicOf(noteId: string): Topic | undefined {
  const [kind, id] = noteId.split('/');
  return topic.safeParse({ kind, id }).data;
}
