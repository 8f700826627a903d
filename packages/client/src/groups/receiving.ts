import { openPost } from '@waxwing/crypto/groups/post';
import { unlessForged } from '@waxwing/crypto/groups/unless-forged';
import type { Primitives } from '@waxwing/crypto/primitives';
import { fromBase64 } from '@waxwing/shared/bytes';
import { entryLogged } from '@waxwing/shared/groups/events';
import { refuseAnonymousPost, refusePost, refusePostKey } from '@waxwing/shared/groups/posting';
import type { Roster, Seat } from '@waxwing/shared/groups/roster';
import type { IncomingEnvelope, StreamFrame } from '@waxwing/shared/relay/frames';
import type { Core } from '../core';
import type { Opened, TakeFrame } from '../messaging/channel';
import type { LazyKey } from './key-trail';
import { keepNicknames } from './nicknames';
import { Reading, type OnMoved } from './reading';
import { groupChat } from './shelves';
import { breather, mapInSlices } from './slices';

/** A post, with the group as it stood at the post's own place in the stream. */
interface PlacedPost {
  frame: IncomingEnvelope;
  roster: Roster;
  author: Seat | undefined;
  mine: boolean;
  key: LazyKey;
}

const entryIn = (frame: StreamFrame) =>
  frame.type === 'event' && frame.name === entryLogged.event
    ? entryLogged.data.safeParse(frame.data).data
    : undefined;

/** The server's own checks on a post, in case it left them out. */
function wasAllowed({ frame, roster, author }: PlacedPost): boolean {
  const { post, from, alias, sentAt } = frame;
  if (!post || refusePostKey(roster, post)) return false;
  if (author) return !refusePost(roster, author, { anonymous: false, at: sentAt });
  return !from && alias !== undefined && !refuseAnonymousPost(roster.settings);
}

async function open(primitives: Primitives, placed?: PlacedPost): Promise<Opened | undefined> {
  const key = placed && wasAllowed(placed) && (await placed.key());
  if (!key) return undefined;
  const { frame, roster, author, mine } = placed;
  const { groupId } = roster;
  const { id, sentAt } = frame;
  const place = { groupId, keyId: roster.key.id, postId: id, groupKey: fromBase64(key.secret) };
  const post = await unlessForged(() => openPost(primitives, place, author, frame));
  if (!post) return undefined;
  const by = author
    ? { mine, senderId: author.id }
    : { mine, anonymousAlias: frame.alias, authorKey: post.oneUseKey };
  return { id, sentAt, conversation: groupChat(groupId), author: by, plaintext: post.content };
}

/** Brings the reading up to a frame, from the log where the stream has lost entries to age. */
async function advance(reading: Reading, frame: StreamFrame, logged: ReturnType<typeof entryIn>) {
  const { replica } = reading;
  if (frame.type === 'gap' && frame.expired) await reading.catchUp(frame.sentAt + 1);
  if (logged && logged.index > replica.nextIndex) await reading.catchUp(logged.at);
  if (logged?.index === replica.nextIndex) await reading.take(logged);
  if (frame.type !== 'envelope') return undefined;

  if (frame.post?.keyId !== replica.roster?.key.id) await reading.catchUp(frame.sentAt);
  const [author] = await replica.seats.find(frame.from ? [frame.from] : []);
  const mine = frame.from === reading.seatId;
  return { frame, roster: replica.state.roster, author, mine, key: reading.key };
}

function nicknamesIn(frame: StreamFrame, logged: ReturnType<typeof entryIn>): [string, string][] {
  if (frame.type !== 'envelope') return Object.entries(logged?.names ?? {});
  return frame.from && frame.post?.nickname ? [[frame.from, frame.post.nickname]] : [];
}

/** Walks the page's entries in order, and then opens its posts together. */
export async function readPage(
  core: Core,
  groupId: string,
  page: readonly StreamFrame[],
  onMoved: OnMoved,
): Promise<TakeFrame> {
  const { primitives, clock } = core.parts;
  const [first] = page;
  if (!first) return () => undefined;
  const reading = await Reading.begin(core, groupId, entryIn(first)?.at ?? first.sentAt);
  await reading.replica.seats.find(page.flatMap((frame) => ('from' in frame && frame.from) || []));

  const breathe = breather(clock);
  const walked = [];
  for (const frame of page) {
    const logged = entryIn(frame);
    if (logged) await breathe();
    const post = await advance(reading, frame, logged);
    walked.push({ frame, post, names: nicknamesIn(frame, logged), tell: reading.story() });
  }
  const read = await mapInSlices(clock, walked, async ({ frame, post, tell }) => {
    return [frame, { tell, opened: await open(primitives, post) }] as const;
  });
  const byFrame = new Map(read);
  const nicknames = new Map(walked.flatMap(({ names }) => names));
  const save = await reading.conclude(onMoved);

  return async (tx, frame) => {
    if (frame === first) {
      await save(tx);
      await keepNicknames(tx, groupId, nicknames);
    }
    await byFrame.get(frame)?.tell(tx);
    return byFrame.get(frame)?.opened;
  };
}
