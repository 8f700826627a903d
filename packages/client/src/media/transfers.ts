import { digestOf } from '@waxwing/crypto/media/attachment';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { beginUpload, downloadPart, uploadPart } from '@waxwing/shared/media/endpoints';
import { chunk, isNotNil, omit, range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import type { Attachment } from './content';
import { messageFolder, type MessageName } from './files';
import type { Vault } from './vault';

/** More hide a link's latency; fewer bound what one phone makes the server hold. */
const PARTS_IN_FLIGHT = 4;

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
    const complete = () =>
      this.eachPart(
        message.id,
        partCount,
        async (position) => kept[position] ?? this.fetch(message, position),
      );
    const parts = kept.every(isNotNil) ? kept : await this.tracked(message.id, complete);
    const hashes = await Promise.all(parts.map((part) => primitives.sha256(part)));
    if (toBase64(await digestOf(primitives, hashes)) === digest) return parts;
    await this.vault.discard(message);
    throw new Refusal('ATTACHMENT_DAMAGED');
  }

  private async fetch(message: MessageName, position: number) {
    const part = await this.core.api.call(downloadPart, { id: message.id, position });
    await this.vault.keep(message, position, part);
    return part;
  }

  private async eachPart<Result>(
    id: string,
    partCount: number,
    move: (position: number) => Promise<Result>,
  ) {
    const results: Result[] = [];
    let moved = 0;
    const moveAndTell = async (position: number) => {
      results[position] = await move(position);
      this.progress.setState({ [id]: ++moved / partCount });
    };
    for (const positions of chunk(range(partCount), PARTS_IN_FLIGHT)) {
      const moves = positions.map(moveAndTell);
      // None may still be running when a failure lets the transfer start again.
      await Promise.allSettled(moves);
      await Promise.all(moves);
    }
    return results;
  }

  private tracked<Result>(id: string, transfer: () => Promise<Result>) {
    this.progress.setState({ [id]: 0 });
    return transfer().finally(() => this.progress.setState((all) => omit(all, [id]), true));
  }
}
