import { digestOf } from '@waxwing/crypto/media/attachment';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { beginUpload, downloadPart, uploadPart } from '@waxwing/shared/media/endpoints';
import { isNotNil, omit, range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import type { Attachment } from './content';
import { messageFolder, type MessageName } from './files';
import type { Vault } from './vault';

/** More hide a link's latency; fewer bound what one phone makes the server hold. */
const PARTS_IN_FLIGHT = 4;

type Move = (position: number) => Promise<void>;

/** Starts the next part as soon as any has ended, and no more once one has failed. */
async function inLanes(partCount: number, move: Move) {
  let next = 0;
  const lanes = range(PARTS_IN_FLIGHT).map(async () => {
    try {
      while (next < partCount) await move(next++);
    } finally {
      next = partCount;
    }
  });
  // None may still be running when a failure lets the transfer start again.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}

/** Moves sealed parts between the vault and the server. Either way, it moves only those missing. */
export class Transfers {
  /** From 0 to 1, by message id, while a transfer lasts. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly downloading = new Map<string, Promise<Uint8Array[]>>();

  constructor(
    private readonly core: Core,
    private readonly vault: Vault,
  ) {}

  async upload(message: MessageName, { partCount }: Attachment) {
    const { api } = this.core;
    const { id, conversationId } = message;
    await this.tracked(id, async () => {
      const { held } = await api.call(beginUpload, { id, conversationId, partCount });
      await this.eachPart(id, partCount, async (position) => {
        if (held.includes(position)) return;
        const bytes = await this.vault.read(message, position);
        if (!bytes) throw new Refusal('ATTACHMENT_GONE');
        await api.call(uploadPart, { id, position, bytes });
      });
    });
  }

  /** All the parts, checked against the digest. Those who ask together share one download. */
  download(message: MessageName, attachment: Attachment) {
    const name = messageFolder(message);
    const parts =
      this.downloading.get(name) ??
      this.gather(message, attachment).finally(() => this.downloading.delete(name));
    this.downloading.set(name, parts);
    return parts;
  }

  private async gather(message: MessageName, { partCount, digest }: Attachment) {
    const { primitives } = this.core.parts;
    const kept = await Promise.all(
      range(partCount).map((position) => this.vault.read(message, position)),
    );
    const parts: Uint8Array[] = [];
    const hashes: Uint8Array[] = [];
    // Each is hashed while the next ones are on their way.
    const take = async (position: number) => {
      const part = kept[position] ?? (await this.fetch(message, position));
      parts[position] = part;
      hashes[position] = await primitives.sha256(part);
    };
    if (kept.every(isNotNil)) await inLanes(partCount, take);
    else await this.tracked(message.id, () => this.eachPart(message.id, partCount, take));

    if (toBase64(await digestOf(primitives, hashes)) === digest) return parts;
    await this.vault.discard(message);
    throw new Refusal('ATTACHMENT_DAMAGED');
  }

  private async fetch(message: MessageName, position: number) {
    const part = await this.core.api.call(downloadPart, { id: message.id, position });
    await this.vault.keep(message, position, part);
    return part;
  }

  private eachPart(id: string, partCount: number, move: Move) {
    let moved = 0;
    return inLanes(partCount, async (position) => {
      await move(position);
      this.progress.setState({ [id]: ++moved / partCount });
    });
  }

  private tracked<Result>(id: string, transfer: () => Promise<Result>) {
    this.progress.setState({ [id]: 0 });
    return transfer().finally(() => this.progress.setState((all) => omit(all, [id]), true));
  }
}
