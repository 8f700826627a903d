import { POST_BYTES_RATE, POST_OVERHEAD_BYTES } from '@waxwing/shared/relay/limits';
import type { Context } from '../context';
import type { Bus } from './bus';
import { createCommitter, type Commit } from './committer';
import type { Gate } from './gate';

export type Gates = Record<'direct' | 'group', Gate>;

/**
 * Direct chats and groups each commit in two lanes, so that PostgreSQL works on one batch while we
 * answer another. A third would only make the batches smaller.
 */
export const LANES = 4;

/** An id always takes the same lane, which keeps its envelopes in order. */
function twoLanes(open: () => Commit) {
  const [even, odd] = [open(), open()];
  return (id: string) => (parseInt(id.slice(-1), 16) % 2 === 0 ? even : odd);
}

/** Groups commit apart, so that a long change to a roster delays no direct chat. */
export function createLanes(context: Context, bus: Bus, gates: Gates): Commit {
  const laneOfSender = twoLanes(() => createCommitter(context, bus, gates.direct));
  const laneOfGroup = twoLanes(() => createCommitter(context, bus, gates.group));

  const post: Commit = async (submission) => {
    const { caller, envelope } = submission;
    const bytes = envelope.ciphertext.length + POST_OVERHEAD_BYTES;
    await context.limiter.spend('post-bytes', caller.userId, POST_BYTES_RATE, bytes);
    return laneOfGroup(envelope.to)(submission);
  };
  return (submission) =>
    (submission.envelope.post ? post : laneOfSender(submission.caller.userId))(submission);
}
