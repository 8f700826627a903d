import { randomBytes } from 'node:crypto';
import { attachments } from '@waxwing/api/db/schema/media';
import { WAVEFORM_BARS } from '@waxwing/client/media/content';
import type { NewImage, NewVoiceNote } from '@waxwing/client/media/media';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, afterEach, onTestFinished } from 'vitest';
import { settled } from '../../support/groups';
import { befriend, createPeople, type Person } from '../../support/people';
import { startTestServer } from '../../support/server';
import { startLink } from './link';

export const chatWith = ({ userId }: Person): ConversationRef => ({ kind: 'direct', id: userId });

/** Below the screens, nothing looks inside a file. */
export const image = (byteCount = 1000): NewImage => ({
  bytes: new Uint8Array(randomBytes(byteCount)),
  width: 800,
  height: 600,
  placeholder: randomBytes(21).toString('base64'),
});

export const voiceNote = (durationMs = 4200): NewVoiceNote => ({
  bytes: image().bytes,
  durationMs,
  waveform: range(WAVEFORM_BARS),
});

export const filesOf = async ({ files }: Person, id: string) =>
  (await files.paths()).filter((path) => path.includes(id));

/** Waits for the message, and says whether its file is exactly these bytes. */
export async function receives(
  person: Person,
  conversationId: string,
  id: string,
  bytes: Uint8Array,
) {
  const opened = await person.messenger.media.open(await settled(person, conversationId, id));
  return Buffer.compare(opened, bytes) === 0;
}

export async function startMedia() {
  const server = await startTestServer();
  const people = createPeople(server);
  afterEach(people.close);
  afterAll(() => server.close());

  return {
    server,
    people,
    isOnServer: async (id: string) =>
      (await server.db.$count(attachments, eq(attachments.id, id))) > 0,

    /** Two contacts, the first of them behind a link. */
    pairWithLink: async () => {
      const link = await startLink(server.url);
      onTestFinished(link.close);
      const [ana, ben] = await Promise.all([
        people.signUp('Ana', link.phoneOptions),
        people.signUp('Ben'),
      ]);
      await befriend(ana, ben);
      return { ana, ben, link };
    },
  };
}
