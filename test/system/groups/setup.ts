import { groupEntries } from '@waxwing/api/db/schema/groups';
import { primitives } from '@waxwing/api/primitives';
import { unlockStore } from '@waxwing/client/account/installation';
import { readHolding } from '@waxwing/client/groups/holding';
import { signEntry } from '@waxwing/crypto/groups/entry';
import { sealPost, type Voice } from '@waxwing/crypto/groups/post';
import { signedIn } from '@waxwing/dev/accounts/sign-up';
import { until } from '@waxwing/dev/until';
import { fromBase64, toUtf8 } from '@waxwing/shared/bytes';
import type { Change } from '@waxwing/shared/groups/entries';
import type { PostHeader } from '@waxwing/shared/groups/post-header';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach } from 'vitest';
import { Wiretap } from '../../support/group-wiretap';
import { befriend, createPeople, type Person } from '../../support/people';
import { startTestServer } from '../../support/server';

export type Tapped = Person & { tap: Wiretap };

/** One server and one cast for a file, each behind a wiretap. The first knows all the others. */
export async function startGroupTests(...nicknames: string[]) {
  const server = await startTestServer();
  const people = createPeople(server);

  async function signUp(nickname: string): Promise<Tapped> {
    const tap = new Wiretap(server);
    return Object.assign(await people.signUp(nickname, await tap.open()), { tap });
  }

  const cast = await Promise.all(nicknames.map(signUp));
  const [first, ...others] = cast;
  if (first) await Promise.all(others.map((other) => befriend(other, first)));

  beforeEach(async () => {
    for (const person of cast) {
      person.tap.reset();
      person.goOnline();
      await person.connected();
    }
  });
  afterAll(async () => {
    await people.close();
    await server.close();
  });

  async function logOf(groupId: string) {
    const isOfGroup = eq(groupEntries.groupId, groupId);
    const rows = await server.db
      .select()
      .from(groupEntries)
      .where(isOfGroup)
      .orderBy(groupEntries.index);
    return rows.map(({ entry }) => entry.change.type);
  }

  return { server, people, cast, signUp, logOf };
}

export const storeOf = ({ client, parts }: Person) =>
  unlockStore(parts, signedIn(client).session.installation.storageKey);

export const codeOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'accepted',
    (refusal: unknown) => (refusal as { code?: string }).code ?? refusal,
  );

/** What a modified app could do with the keys that this phone holds at this moment. */
export async function modifiedApp(person: Tapped, groupId: string) {
  const holding = await readHolding(await storeOf(person), groupId);
  const { roster, seat, signing } = holding;
  if (!signing || !holding.groupKey) throw new Error(`${person.nickname} has no keys yet`);
  const groupKey = fromBase64(holding.groupKey.secret);
  const own = { seatId: seat.id, keys: signing };

  async function seal(content: object, header: Partial<PostHeader> = {}, voice: Voice = own) {
    const [id, keyId] = [randomUUID(), roster.key.id];
    const place = { groupId, keyId, postId: id, groupKey };
    const post = { keyId, anonymous: voice.seatId ? undefined : true, ...header };
    const sealed = await sealPost(primitives, place, voice, toUtf8(JSON.stringify(content)));
    return { type: 'envelope', kind: 'msg', id, to: groupId, post, ...sealed };
  }

  return {
    ...holding,
    groupKey,
    signEntry: (change: Change, seatId = seat.id) =>
      signEntry(primitives, roster, { seatId, keys: signing }, change),

    seal,
    sealText: (body: string, voice?: Voice) => seal({ type: 'text', body }, {}, voice),

    /** Answers with the server's `ack` or `error`. */
    async send(frame: { id: string }) {
      const { frames } = person.tap;
      const earlier = frames.length;
      const answer = () =>
        frames.slice(earlier).find(({ type }) => type === 'ack' || type === 'error');
      person.tap.sendAsPhone(frame);
      await until('the server answers', answer);
      return answer();
    },
  };
}
