import { toUtf8 } from '@waxwing/shared/bytes';
import {
  getHandoverWindow,
  givePiece,
  type HandoverWindow,
} from '@waxwing/shared/devices/endpoints';
import { deviceLinked } from '@waxwing/shared/devices/events';
import { HANDOVER_WINDOW_PIECES, MAX_PIECE_BYTES } from '@waxwing/shared/devices/limits';
import { delay, sortBy } from 'es-toolkit';
import type { Core } from '../core';
import { isPassing, reportFault } from '../faults';
import { workThrough } from '../media/chores';
import {
  ALL_ATTACHMENTS,
  chatFolder,
  messageFolder,
  partPath,
  type Files,
  type MessageName,
} from '../media/files';
import { slot } from '../store/shelf';
import {
  CARGO,
  handoverPiece,
  NOT_BEGUN,
  pieceLock,
  pollDelayMs,
  RECORD_STAGES,
  type HandoverProgress,
  type Piece,
} from './cargo';

/** Leaves room in a piece for each record's place, and for padding. */
const PIECE_CHARACTERS = MAX_PIECE_BYTES / 2;

interface Pledge {
  deviceId: string;
  key: string;
  withHistory: boolean;
}

interface Handover extends Pledge {
  progress: HandoverProgress;
  /** How many records the snapshot has for each stage, once it is taken. */
  sizes?: number[];
  sentRecords: number;
  /** Attachments go in the order of their folders' names. */
  lastSentFolder: string;
}

/** Saved before the link is asked for, so that a lost answer or a crash cannot lose the handover. */
export const pledgeSlot = slot<Pledge>('handover-pledge');

export const handoverSlot = slot<Handover>('handover');

async function listAttachments(files: Files) {
  const byChat: MessageName[][] = [];
  for (const conversationId of await files.list(ALL_ATTACHMENTS)) {
    const ids = await files.list(chatFolder(conversationId));
    byChat.push(ids.map((id) => ({ conversationId, id })));
  }
  return sortBy(byChat.flat(), [messageFolder]);
}

/** One try at a handover, from where the last one stopped. A piece that goes twice does no harm. */
class Giving {
  constructor(
    private readonly core: Core,
    private handover: Handover,
    private window: HandoverWindow,
  ) {}

  async run(prepare: () => Promise<unknown>) {
    await this.sendRecords(this.handover.sizes ?? (await prepare().then(() => this.pack())));
    if (this.handover.withHistory) await this.sendFiles();
    await this.send({ stage: 'end' });
  }

  private async pack() {
    const history = this.handover.withHistory ? CARGO.history : [];
    const sizes = await this.core.store.takeSnapshot([CARGO.account, history]);
    await this.note({ sizes });
    return sizes;
  }

  private async sendRecords(sizes: number[]) {
    const { store } = this.core;
    let end = 0;
    for (const [section, stage] of RECORD_STAGES.entries()) {
      const total = sizes[section] ?? 0;
      end += total;
      while (this.handover.sentRecords < end) {
        const records = await store.readSnapshot(this.handover.sentRecords, end, PIECE_CHARACTERS);
        const sentRecords = this.handover.sentRecords + records.length;
        const progress = { stage, total, done: total - (end - sentRecords) };
        await this.send({ ...progress, records: toUtf8(JSON.stringify(records)) });
        await this.note({ progress, sentRecords });
      }
    }
    await store.dropSnapshot();
  }

  private async sendFiles() {
    const { files } = this.core.parts;
    const messages = await listAttachments(files);
    for (const [index, message] of messages.entries()) {
      const folder = messageFolder(message);
      if (folder <= this.handover.lastSentFolder) continue;
      const progress = { stage: 'files', done: index + 1, total: messages.length } as const;
      for (const position of (await files.list(folder)).map(Number).filter(Number.isInteger)) {
        const part = await files.read(partPath(message, position));
        if (part) await this.send({ ...progress, message, position, part });
      }
      await this.note({ progress, lastSentFolder: folder });
    }
  }

  private async send(piece: Piece) {
    const { api, parts, signal } = this.core;
    const { deviceId, key } = this.handover;
    for (let polls = 0; this.window.waiting >= HANDOVER_WINDOW_PIECES; polls++) {
      await delay(pollDelayMs(polls), { signal });
      this.window = await api.call(getHandoverWindow, { deviceId });
    }
    const position = this.window.next;
    const bytes = await handoverPiece.seal(parts.primitives, pieceLock(key, position), piece);
    this.window = await api.call(givePiece, { deviceId, position, bytes });
  }

  private async note(change: Partial<Handover>) {
    this.handover = { ...this.handover, ...change };
    await this.core.store.write((tx) => tx.put(handoverSlot, this.handover));
  }
}

/**
 * Starts a handover once the stream says that the link is made. By then this device has saved all
 * that was sent to the account without a copy for the new one.
 */
export function handOverWhenLinked(core: Core, prepare: () => Promise<unknown>) {
  core.handlers.onEvent(deviceLinked, async (tx, { deviceId }) => {
    const pledge = await tx.get(pledgeSlot);
    if (pledge?.deviceId !== deviceId) return;
    tx.clear(pledgeSlot);
    tx.put(handoverSlot, { ...pledge, progress: NOT_BEGUN, sentRecords: 0, lastSentFolder: '' });
  });

  async function give(handover: Handover) {
    const window = await core.api.call(getHandoverWindow, { deviceId: handover.deviceId });
    await new Giving(core, handover, window).run(prepare);
  }

  async function giveUpUnlessPassing(error: unknown) {
    if (isPassing(error) || core.signal.aborted) throw error;
    reportFault(error);
    await core.store.dropSnapshot();
  }

  core.inBackground(
    workThrough(core, handoverSlot, (handover) => give(handover).catch(giveUpUnlessPassing)),
  );
}
