import { openPost } from '@waxwing/crypto/groups/post';
import { unlessForged } from '@waxwing/crypto/groups/unless-forged';
import type { Primitives } from '@waxwing/crypto/primitives';
import { fromBase64 } from '@waxwing/shared/bytes';
import { entryLogged } from '@waxwing/shared/groups/events';
import type { SeatProfile } from '@waxwing/shared/groups/post-header';
import {
  isUnsend,
  refuseBySettings,
  refusePost,
  refusePostKey,
} from '@waxwing/shared/groups/posting';
import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import type { IncomingEnvelope, StreamFrame } from '@waxwing/shared/relay/frames';
import type { z } from 'zod';
import type { Opened, TakeFrame } from '../messaging/channel';
import type { GroupContext } from './context';
import type { LazyKey } from './key-trail';
import { keepProfiles } from './profiles';
import { Reading, type OnMoved } from './reading';
import { groupChat, oneUseKeysOf, type OneUseKeys } from './shelves';
import { breather, mapInSlices } from './slices';

/** A page this long is likely to have another behind it. */
const BACKLOG_FRAMES = 50;

/** A post, with the group as it stood at the post's own place in the stream. */
interface PlacedPost {
  frame: IncomingEnvelope;
  roster: Roster;
  author: Seat | undefined;
  ownSeatId: string;
  key: LazyKey;
}

type StreamedEntry = z.infer<typeof entryLogged.data>;

const entryIn = (frame: StreamFrame) =>
  frame.type === 'event' && frame.name === entryLogged.event
    ? entryLogged.data.safeParse(frame.data).data
    : undefined;

/** The server's own checks on a post, in case it left them out. */
function wasAllowed({ frame, roster, author }: PlacedPost): boolean {
  const { post, from, alias, sentAt } = frame;
  if (!post || refusePostKey(roster, post)) return false;
  const { amendment } = post;
  if (author) return !refusePost(roster, author, { amendment }, sentAt);
  const isAnonymous = !from && (amendment ?? alias !== undefined);
  return isAnonymous && !refuseBySettings(roster.settings, { anonymous: true, amendment });
}

async function open(
  primitives: Primitives,
  myAnonymous: Map<string, OneUseKeys>,
  placed?: PlacedPost,
): Promise<Opened | undefined> {
  const key = placed && wasAllowed(placed) && (await placed.key());
  if (!key) return undefined;
  const { frame, roster, author, ownSeatId } = placed;
  const { groupId } = roster;
  const { id, sentAt } = frame;
  const place = { groupId, keyId: roster.key.id, postId: id, groupKey: fromBase64(key.secret) };
  const post = await unlessForged(() => openPost(primitives, place, author, frame));
  if (!post) return undefined;
  const { content: plaintext, oneUseKey: authorKey } = post;
  const by = author
    ? { mine: author.id === ownSeatId, senderId: author.id }
    : {
        mine: myAnonymous.get(id)?.publicKey === authorKey,
        anonymousAlias: frame.alias,
        authorKey,
      };
  const origin = { id, sentAt, conversation: groupChat(groupId), author: by, ownSeatId };
  if (!frame.post?.amendment) return { ...origin, plaintext };
  const declaredType = isUnsend(frame.post) ? 'unsend' : undefined;
  return { ...origin, plaintext, amendment: true, declaredType };
}

/** Brings the reading up to a frame, from the log where the stream has lost entries to age. */
async function advance(reading: Reading, frame: StreamFrame, logged?: StreamedEntry) {
  const { replica } = reading;
  if (frame.type === 'gap' && frame.expired) await reading.catchUp(frame.sentAt + 1);
  if (logged && logged.index > replica.nextIndex) await reading.catchUp(logged.at);
  if (logged?.index === replica.nextIndex) await reading.take(logged);
  if (frame.type !== 'envelope') return undefined;

  if (frame.post?.keyId !== replica.roster?.key.id) await reading.catchUp(frame.sentAt);
  const [author] = await replica.seats.find(frame.from ? [frame.from] : []);
  const { seatId: ownSeatId, key } = reading;
  return { frame, roster: replica.state.roster, author, ownSeatId, key };
}

function profilesIn(frame: StreamFrame, logged?: StreamedEntry): [string, SeatProfile][] {
  if (frame.type !== 'envelope') return Object.entries(logged?.profiles ?? {});
  return frame.from && frame.post?.profile ? [[frame.from, frame.post.profile]] : [];
}

/** Walks the page's entries in order, and then opens its posts together. */
export async function readPage(
  context: GroupContext,
  groupId: string,
  page: readonly StreamFrame[],
  onMoved: OnMoved,
): Promise<TakeFrame> {
  const { primitives, clock } = context.parts;
  const [first] = page;
  if (!first) return () => undefined;
  const reading = await Reading.begin(context, groupId, entryIn(first)?.at ?? first.sentAt);
  await reading.replica.seats.find(page.flatMap((frame) => ('from' in frame && frame.from) || []));

  const breathe = breather(clock);
  const walked = [];
  for (const frame of page) {
    const logged = entryIn(frame);
    if (logged) await breathe();
    const post = await advance(reading, frame, logged);
    walked.push({ frame, post, seen: profilesIn(frame, logged), tell: reading.story() });
  }
  const aliased = page.flatMap((frame) => ('alias' in frame ? frame.id : []));
  const myAnonymous = await context.store.getMany(oneUseKeysOf(groupId), aliased);
  const read = await mapInSlices(clock, walked, async ({ frame, post, tell }) => {
    return [frame, { tell, opened: await open(primitives, myAnonymous, post) }] as const;
  });
  const byFrame = new Map(read);
  const profiles = new Map(walked.flatMap(({ seen }) => seen));
  const save = await reading.conclude(onMoved);
  const { state, seats } = reading.replica;
  if (page.length >= BACKLOG_FRAMES) context.warmSeats.leave(state.roster, seats);

  return async (tx, frame) => {
    if (frame === first) {
      await save(tx);
      await keepProfiles(tx, groupId, profiles);
    }
    await byFrame.get(frame)?.tell(tx);
    return byFrame.get(frame)?.opened;
  };
}
