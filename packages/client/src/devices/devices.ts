import {
  compareChains,
  extendChain,
  isListed,
  signDeviceList,
  verifyChain,
  type DeviceChain,
} from '@waxwing/crypto/devices/chain';
import { fingerprint, safetyCode } from '@waxwing/crypto/devices/fingerprint';
import type { PublicDevice, PublicKeys } from '@waxwing/crypto/devices/keys';
import type { SignedDeviceList } from '@waxwing/shared/accounts/device-list';
import { getDeviceLists } from '@waxwing/shared/accounts/endpoints';
import { devicesChanged } from '@waxwing/shared/accounts/events';
import { revokeDevices } from '@waxwing/shared/devices/endpoints';
import { isRefusal, Refusal } from '@waxwing/shared/errors';
import { MINUTE_MS } from '@waxwing/shared/time';
import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import { acquaintances } from '../contacts/shelf';
import type { Core } from '../core';
import type { Transaction } from '../store/transaction';
import {
  linkedElsewhere,
  readFormerDevices,
  readOwnChain,
  readPin,
  stalePins,
  writePin,
} from './pins';

/** Our reading of the server's clock may lag the times that it puts on envelopes. */
const CLOCK_SLACK_MS = MINUTE_MS;

/** Whose keys are whose. Its methods write to the store, so none may be called inside a write. */
export class Devices {
  private readonly pinned = new Map<string, DeviceChain>();
  /** Devices that came and went unseen, so that a page of their envelopes costs one fetch. */
  private readonly neverSeen = new Set<string>();
  /** One fetch at a time for each account, so that an older answer never lands on a newer. */
  private readonly turnsOf = memoize<(userId: string) => Mutex>(() => new Mutex());

  constructor(private readonly core: Core) {
    const catchUp = () => core.inBackground(this.refreshStale());
    core.inbox.events.on('caughtUp', catchUp);
    core.handlers.onEvent(devicesChanged, async (tx, { userId }, { sentAt }) => {
      if (!(await readPin(tx, userId))) return;
      tx.put(stalePins, { userId, changedAt: sentAt });
      tx.afterCommit(catchUp);
    });
  }

  /** The pinned chain. Only the first use for an account needs the network. */
  async known(userId: string): Promise<DeviceChain> {
    return (
      this.pinned.get(userId) ??
      this.turnsOf(userId).runExclusive(async () => (await this.load(userId)) ?? this.fetch(userId))
    );
  }

  /** Asks the server. If the key has changed, the chat says so at `changedAt`, or else at its end. */
  refresh(userId: string, changedAt?: number): Promise<DeviceChain> {
    return this.turnsOf(userId).runExclusive(() => this.fetch(userId, changedAt));
  }

  /** The device behind an envelope: one that is listed, or that still was when it was sent. */
  async writer(
    userId: string,
    deviceId: string,
    sentAt: number,
  ): Promise<PublicDevice | undefined> {
    await this.known(userId);
    const find = () => this.findWriter(userId, deviceId, sentAt);
    const askServer = async () => {
      if (!this.neverSeen.has(deviceId) && !(await find())) await this.fetch(userId, sentAt - 1);
      const device = await find();
      if (!device) this.neverSeen.add(deviceId);
      return device;
    };
    return (await find()) ?? this.turnsOf(userId).runExclusive(askServer);
  }

  /** Signs my account's next list, unless it would change nothing, and pins it once published. */
  changeOwn(
    choose: (listed: PublicDevice[]) => PublicKeys[],
    publish: (list: SignedDeviceList, head: string) => Promise<unknown>,
  ) {
    const { primitives } = this.core.parts;
    const { userId, deviceId, keys } = this.core.identity;
    return this.turnsOf(userId).runExclusive(async () => {
      const before = await this.fetch(userId);
      const devices = choose(before.devices);
      if (devices.length === before.devices.length) return;
      const list = await signDeviceList(primitives, keys, {
        userId,
        previous: before.head,
        devices,
      });
      const after = await extendChain(primitives, userId, before, list);
      await publish(list, after.head);
      if (isListed(after, deviceId))
        await this.core.store.write((tx) => this.pin(tx, userId, after));
    });
  }

  revokeOwn(isRevoked: (deviceId: string) => boolean) {
    return this.changeOwn(
      (listed) => listed.filter(({ id }) => !isRevoked(id)),
      (list) => this.core.api.call(revokeDevices, { list }),
    );
  }

  async fingerprint() {
    return fingerprint(await this.known(this.core.identity.userId));
  }

  async safetyCode(userId: string) {
    return safetyCode(await this.known(this.core.identity.userId), await this.known(userId));
  }

  private async findWriter(userId: string, deviceId: string, sentAt: number) {
    const listed = this.pinned.get(userId)?.devices.find(({ id }) => id === deviceId);
    if (listed) return listed;
    const former = await readFormerDevices(this.core.store, userId, this.core.now());
    return former.find(
      ({ device, noticedAt }) => device.id === deviceId && sentAt <= noticedAt + CLOCK_SLACK_MS,
    )?.device;
  }

  private async load(userId: string) {
    const { store, parts, identity } = this.core;
    const chain =
      userId === identity.userId
        ? await readOwnChain(store, parts.primitives, identity)
        : await readPin(store, userId);
    if (chain) this.pinned.set(userId, chain);
    return chain;
  }

  private async pin(tx: Transaction, userId: string, chain: DeviceChain) {
    await writePin(tx, userId, chain, this.core.now());
    tx.afterCommit(() => this.pinned.set(userId, chain));
  }

  private async fetch(userId: string, changedAt?: number) {
    const { api, parts, identity, store } = this.core;
    const { lists } = await api.call(getDeviceLists, { userId });
    const offered = await verifyChain(parts.primitives, userId, lists);
    const before = await this.load(userId);
    const change = before && compareChains(before, offered);
    const chain = before && change === 'known' ? before : offered;
    const mayBeMine = change !== 'replaced' && isListed(chain, identity.deviceId);
    if (userId === identity.userId && !mayBeMine) throw new Refusal('BAD_DEVICE_LIST');

    await store.write(async (tx) => {
      if (change === 'replaced') await this.announceChange(tx, userId, changedAt);
      if (userId === identity.userId && before) {
        for (const { id } of chain.devices) if (!isListed(before, id)) tx.put(linkedElsewhere, id);
      }
      await this.pin(tx, userId, chain);
    });
    return chain;
  }

  private announceChange(tx: Transaction, id: string, sentAt?: number) {
    return this.core.history.addLine(
      tx,
      { kind: 'direct', id },
      { kind: 'keyChanged' },
      { sentAt },
    );
  }

  private async refreshStale() {
    for (const { userId, changedAt } of await this.core.store.list(stalePins)) {
      this.core.inBackground(this.refreshChanged(userId, changedAt));
    }
  }

  /** Someone blocked waits until they are not, so that they cannot put lines in my chats. */
  private async refreshChanged(userId: string, changedAt: number) {
    const { store } = this.core;
    if ((await store.get(acquaintances, userId))?.state === 'blocked') return;
    await this.refresh(userId, changedAt).catch((error: unknown) => {
      const isDeleted = isRefusal(error, 'NOT_FOUND');
      if (!isDeleted) throw error;
    });
    await store.write(async (tx) => {
      if ((await tx.get(stalePins, userId))?.changedAt === changedAt) tx.delete(stalePins, userId);
    });
  }
}
