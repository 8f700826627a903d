import { entryLogged } from '@waxwing/shared/groups/events';
import type { SeatProfile } from '@waxwing/shared/groups/post-header';
import type { StreamFrame } from '@waxwing/shared/relay/frames';
import { breather, mapInSlices } from '@waxwing/shared/slices';
import type { z } from 'zod';
import type { TakeFrame } from '../messaging/channel';
import type { GroupContext } from './context';
import { readPost, type PlacedPost } from './posts';
import { keepProfiles } from './profiles';
import { Reading, type OnMoved } from './reading';
import { oneUseKeysOf } from './shelves';

/** A page this long is likely to have another behind it. */
const BACKLOG_FRAMES = 50;

type StreamedEntry = z.infer<typeof entryLogged.data>;

const entryIn = (frame: StreamFrame) =>
  frame.type === 'event' && frame.name === entryLogged.event
    ? entryLogged.data.safeParse(frame.data).data
    : undefined;

/** Brings the reading up to a frame, from the log where the stream has lost entries to age. */
async function advance(
  reading: Reading,
  frame: StreamFrame,
  logged?: StreamedEntry,
): Promise<PlacedPost | undefined> {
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
  const { primitives } = context.parts;
  const [first] = page;
  if (!first) return () => undefined;
  const reading = await Reading.begin(context, groupId, entryIn(first)?.at ?? first.sentAt);
  await reading.replica.seats.find(page.flatMap((frame) => ('from' in frame && frame.from) || []));

  const breathe = breather();
  const walked = [];
  for (const frame of page) {
    const logged = entryIn(frame);
    if (logged) await breathe();
    const post = await advance(reading, frame, logged);
    walked.push({ frame, post, seen: profilesIn(frame, logged), tell: reading.story() });
  }
  const aliased = page.flatMap((frame) => ('alias' in frame ? frame.id : []));
  const myAnonymous = await context.store.getMany(oneUseKeysOf(groupId), aliased);
  const read = await mapInSlices(walked, async ({ frame, post, tell }) => {
    return [
      frame,
      { tell, opened: post && (await readPost(primitives, myAnonymous, post)) },
    ] as const;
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
