import { callChanged, callSignalled, type LoggedCall } from '@waxwing/shared/calls/events';
import type { CallKind } from '@waxwing/shared/calls/session';
import { Refusal } from '@waxwing/shared/errors';
import { createStore } from 'zustand/vanilla';
import { acquaintances } from '../contacts/shelf';
import type { Core } from '../core';
import type { Devices } from '../devices/devices';
import { groupRecords } from '../groups/shelves';
import type { ConversationRef } from '../messaging/channel';
import { Attendance } from './attendance';
import { isLive, newCall, type Call } from './call';
import type { CallContext } from './context';
import { findCallsInNewGroups, liveCalls, peek } from './log';
import type { Facing } from './media';
import { connecting } from './phase';
import { Ringer } from './ringing';

/** Voice and video calls, one at a time. */
export class Calls {
  /** An ended call stays here, with its reason, until it is dismissed or another begins. */
  readonly current = createStore<Call | undefined>(() => undefined);
  private readonly context: CallContext;
  private readonly ringer: Ringer;
  private attendance: Attendance | undefined;

  constructor(core: Core, devices: Devices) {
    const { socket, store, signal, inBackground } = core;
    this.context = { ...core, devices, current: this.current, heldLegIds: new Set() };
    this.ringer = new Ringer(this.context);
    findCallsInNewGroups(core);

    socket.onNotice(callChanged, (view) => this.attendance?.see(view));
    socket.onNotice(callSignalled, (sealed) => this.attendance?.hear(sealed));
    socket.events.on('ready', () => this.attendance?.resume());
    signal.addEventListener('abort', () => this.attendance?.end('left'));
    store.watch((shelfNames) => {
      const { attendance } = this;
      if (shelfNames.includes(groupRecords.name)) {
        // Its card may be signed by a key that my seat no longer has.
        this.ringer.dropEntry();
        if (attendance) inBackground(attendance.followRoster());
      }
      if (attendance && shelfNames.includes(acquaintances.name)) {
        inBackground(attendance.followContacts());
      }
    });
    this.current.subscribe((call, before) => {
      if (isLive(call) || !isLive(before)) return;
      this.attendance = undefined;
      // Another call may have been waiting to ring.
      inBackground(this.refresh());
    });
  }

  /** Joins the chat's call if it has one already. */
  start(chat: ConversationRef, kind: CallKind) {
    const call = newCall({ id: this.context.newId(), chat, kind, phase: { status: 'outgoing' } });
    const isCallingMe = this.incoming?.chat.id === chat.id;
    return isCallingMe
      ? this.accept({ camera: kind === 'video' })
      : this.attend(call, (attendance) => attendance.start());
  }

  /** Joins a call that goes on without ringing me. */
  join({ id, chat, kind }: LoggedCall) {
    const call = newCall({ id, chat, kind, phase: connecting(this.context.now()) });
    return this.attend(call, (attendance) => attendance.join(id));
  }

  async accept({ camera }: { camera?: boolean } = {}) {
    const { incoming } = this;
    if (!incoming && this.attendance) return;
    if (!incoming) throw new Refusal('CALL_OVER');
    const call: Call = {
      ...incoming,
      camera: (camera ?? incoming.kind === 'video') ? 'front' : undefined,
      phase: connecting(this.context.now()),
    };
    const entry = this.ringer.takeEntry(call.id);
    await this.attend(call, (attendance) => attendance.join(call.id, entry));
  }

  async decline() {
    if (this.incoming) await this.ringer.decline(this.incoming.id);
  }

  hangUp() {
    this.attendance?.end('left');
  }

  dismiss() {
    if (!isLive(this.current.getState())) this.current.setState(undefined, true);
  }

  async setMicrophone(microphone: boolean) {
    await this.attendance?.capture({ microphone });
  }

  async setCamera(camera: Facing | undefined) {
    await this.attendance?.capture({ camera });
  }

  setSpeaker(on: boolean) {
    this.attendance?.setSpeaker(on);
  }

  /** Resolves once the server has said whether any call that I know of should ring. */
  refresh() {
    return this.ringer.refresh();
  }

  /** The call that goes on in a chat, as far as this device has heard. */
  liveIn(chatId: string) {
    return this.context.store.get(liveCalls, chatId);
  }

  async sizeOf(call: LoggedCall) {
    return (await peek(this.context, call)).size;
  }

  private get incoming() {
    const call = this.current.getState();
    return call?.phase.status === 'incoming' ? call : undefined;
  }

  private async attend(wanted: Call, enter: (attendance: Attendance) => Promise<void>) {
    const { parts, socket } = this.context;
    if (this.attendance) throw new Refusal('ALREADY_IN_CALL');
    if (socket.connection.getState().status !== 'online') throw new Refusal('UNREACHABLE');
    if (!parts.callMedia) throw new Refusal('CAPTURE_FAILED');

    const rig = parts.callMedia.open();
    const call = { ...wanted, speaker: wanted.speaker && !rig.hasHeadset };
    const attendance = new Attendance(this.context, rig, call);
    this.attendance = attendance;
    // The request goes out before the screen is drawn.
    const entering = enter(attendance);
    this.current.setState(call, true);
    try {
      await entering;
    } catch (error) {
      attendance.end('lost');
      this.dismiss();
      throw error;
    }
  }
}
