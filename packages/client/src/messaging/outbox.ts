import { Refusal } from '@waxwing/shared/errors';
import type { AckFrame } from '@waxwing/shared/relay/frames';
import { takeWhile } from 'es-toolkit';
import { Alarm, backoffMs } from '../alarm';
import { reportFault } from '../faults';
import type { Socket } from '../socket/socket';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import type { Channels, Content, Outgoing } from './channel';
import { OUTBOX, queueOf, type Queued } from './queue';
import { sendRound, type Round } from './send-round';

/** More envelopes share a round trip; fewer are sealed again after a refusal. */
const ROUND_ITEMS = 50;

export type Draft<Body extends Content> = Omit<Outgoing<Body>, 'id' | 'kind'> &
  Partial<Pick<Outgoing, 'id' | 'kind'>>;

type Outcome = AckFrame | Refusal | undefined;

interface OutboxParts {
  store: Store;
  socket: Socket;
  signal: AbortSignal;
  newId: () => string;
}

/** What is waiting to be sent. It survives restarts, and keeps each conversation's order. */
export class Outbox {
  prerequisiteOf: (item: Outgoing) => Round['prerequisite'] = () => undefined;
  private readonly running = new Map<string, { alarm: Alarm; backingOff: boolean }>();
  private readonly waiters = new Map<string, (outcome: Outcome) => void>();
  private readonly listeners: ((
    tx: Transaction,
    item: Outgoing,
    outcome: AckFrame | Refusal,
  ) => Promise<void>)[] = [];
  private channels: Channels | undefined;

  constructor(private readonly parts: OutboxParts) {}

  async start(channels: Channels) {
    const { store, socket, signal } = this.parts;
    const wakeAll = () => this.running.forEach(({ alarm }) => alarm.ring());
    this.channels = channels;
    signal.addEventListener('abort', wakeAll);
    socket.connection.subscribe((now, before) => {
      if (now.status === 'online' || before.status === 'connecting') wakeAll();
    });
    for (const conversationId of await store.shelvesOf(OUTBOX)) this.wake(conversationId);
  }

  /** Queues content as part of a write. */
  async add<Body extends Content>(tx: Transaction, draft: Draft<Body>) {
    const { id = this.parts.newId(), kind = 'msg', conversation } = draft;
    const queue = queueOf(conversation.id);
    const [last] = await tx.list(queue, { descending: true, limit: 1 });
    tx.put(queue, { ...draft, id, kind, position: (last?.position ?? 0) + 1, failures: 0 });
    tx.afterCommit(() => {
      if (!this.running.get(conversation.id)?.backingOff) this.wake(conversation.id);
    });
  }

  /** Queues content, and waits until the server has taken it or has refused it for good. */
  async deliver<Body extends Content>(draft: Draft<Body>) {
    const id = draft.id ?? this.parts.newId();
    const settled = new Promise<Outcome>((resolve) => this.waiters.set(id, resolve));
    await this.parts.store.write((tx) => this.add(tx, { ...draft, id }));
    const outcome = await settled;
    if (outcome instanceof Refusal) throw outcome;
  }

  cancel(tx: Transaction, conversationId: string, id: string) {
    tx.delete(queueOf(conversationId), id);
  }

  /** Runs in the write that takes an item out of the queue, sent or refused. */
  onSettled(listener: (typeof this.listeners)[number]) {
    this.listeners.push(listener);
  }

  wake(conversationId: string) {
    const lane = this.running.get(conversationId);
    if (lane) lane.alarm.ring();
    else if (this.channels) void this.drain(this.channels, conversationId);
  }

  private async drain(channels: Channels, conversationId: string) {
    const { store, socket, signal } = this.parts;
    const lane = { alarm: new Alarm(), backingOff: false };
    this.running.set(conversationId, lane);

    const sendFront = async () => {
      const [first, ...rest] = await store.list(queueOf(conversationId), { limit: ROUND_ITEMS });
      if (!first) return 'empty';
      const { status, hasNetwork } = socket.connection.getState();
      if (status === 'connecting' || !hasNetwork) return undefined;
      const channel = channels[first.conversation.kind];
      // An item with a prerequisite goes alone, so it delays none before it and fails none behind it.
      const prerequisite = this.prerequisiteOf(first);
      const others = prerequisite ? [] : takeWhile(rest, (item) => !this.prerequisiteOf(item));
      const items: Round['items'] = [first, ...others];
      return sendRound({ store, socket, channel, items, prerequisite, settle: this.settle });
    };

    while (!signal.aborted) {
      lane.alarm.reset();
      const restMs = await sendFront().catch((error: unknown) => {
        if (!signal.aborted) reportFault(error);
        return backoffMs(2);
      });
      if (restMs === 'empty' && !lane.alarm.rung) break;
      if (restMs === 'empty' || restMs === 0) continue;
      lane.backingOff = restMs !== undefined;
      await lane.alarm.sleep(restMs);
      lane.backingOff = false;
    }
    this.running.delete(conversationId);
  }

  private readonly settle = async (tx: Transaction, item: Queued, outcome?: Outcome) => {
    this.cancel(tx, item.conversation.id, item.id);
    if (outcome) for (const listener of this.listeners) await listener(tx, item, outcome);
    tx.afterCommit(() => {
      this.waiters.get(item.id)?.(outcome);
      this.waiters.delete(item.id);
    });
  };
}
