import { POST_BYTES_RATE, POST_OVERHEAD_BYTES } from '@waxwing/shared/relay/limits';
import type { Context } from '../context';
import { connect } from '../db/connection';
import { transact } from '../db/transaction';
import type { Bus } from './bus';
import { createCommitter, type Commit } from './committer';
import type { Gate } from './gate';

/**
 * Direct chats and groups each commit in two lanes, so that PostgreSQL works on one batch while we
 * answer another. A third lane would only make the batches smaller.
 */
const CONNECTIONS = 4;

/** An id always takes the same lane, which keeps its envelopes in order. */
function inLanes(open: () => Commit) {
  const [even, odd] = [open(), open()];
  return (id: string) => (parseInt(id.slice(-1), 16) % 2 === 0 ? even : odd);
}

/**
 * Commits have connections of their own, and direct chats apart from groups, so that neither a rush
 * of requests nor a long change to a roster delays a direct chat.
 */
export function openCommitters(shared: Context, bus: Bus, gates: Record<'direct' | 'group', Gate>) {
  const { settings, log, limiter } = shared;
  const pool = connect(settings.DATABASE_URL, CONNECTIONS, log, { byKeyOnly: true }).$client;
  const context: Context = { ...shared, transact: (work) => transact(pool, work) };
  const laneOfSender = inLanes(() => createCommitter(context, bus, gates.direct));
  const laneOfGroup = inLanes(() => createCommitter(context, bus, gates.group));

  const post: Commit = async (submission) => {
    const { caller, envelope } = submission;
    const bytes = envelope.ciphertext.length + POST_OVERHEAD_BYTES;
    await limiter.spend('post-bytes', caller.userId, POST_BYTES_RATE, bytes);
    return laneOfGroup(envelope.to)(submission);
  };
  const commit: Commit = (submission) =>
    (submission.envelope.post ? post : laneOfSender(submission.caller.userId))(submission);
  return { commit, close: () => pool.end() };
}
