import type { StreamFrame } from '@waxwing/shared/relay/frames';
import { READ_WINDOW_ROWS } from '@waxwing/shared/relay/limits';
import { SECOND_MS } from '@waxwing/shared/time';
import mitt from 'mitt';
import { Alarm, backoffMs } from '../alarm';
import { reportFault } from '../faults';
import type { Socket } from '../socket/socket';
import type { Channels } from './channel';
import { takePage, type Intake } from './take-page';

/** More frames share a write; fewer let the screen draw in between. */
const PAGE_FRAMES = 200;

/** A group's ack frees nothing at once, and 10,000 members each send one, so it can wait. */
const GROUP_ACK_DELAY_MS = 2 * SECOND_MS;

interface Lane {
  queue: StreamFrame[];
  alarm: Alarm;
  running: boolean;
  position: number;
  acked: number;
  /** The stream's head when we connected. */
  backlogEnd: number;
  ackTimer?: ReturnType<typeof setTimeout>;
}

const hasBacklog = ({ position, backlogEnd }: Lane) => position < backlogEnd;

/** Takes in each stream by the page, and acks only what is saved. */
export class Inbox {
  /** `caughtUp` comes once after each connection, when all that was waiting has been saved. */
  readonly events = mitt<{ caughtUp: undefined }>();
  private readonly lanes = new Map<string, Lane>();
  private catchingUp = false;

  constructor(
    private readonly intake: Intake,
    private readonly socket: Socket,
    private readonly signal: AbortSignal,
  ) {}

  start(channels: Channels) {
    this.socket.events.on('ready', ({ backlog }) => {
      this.catchingUp = true;
      for (const lane of this.lanes.values()) {
        lane.backlogEnd = lane.acked = 0;
        lane.alarm.ring();
      }
      for (const { stream, seq } of backlog) this.laneOf(stream).backlogEnd = seq;
      this.advance(channels);
    });
    this.socket.events.on('row', (frame) => {
      const waiting = this.laneOf(frame.stream).queue.push(frame);
      // Not at once, so that the frames of one message make one page.
      if (waiting === 1) queueMicrotask(() => this.advance(channels));
    });
    this.signal.addEventListener('abort', () => {
      for (const { alarm, ackTimer } of this.lanes.values()) {
        alarm.ring();
        clearTimeout(ackTimer);
      }
    });
  }

  /** Groups wait for the device's own stream, because it brings their keys. */
  private advance(channels: Channels) {
    const own = this.laneOf(this.intake.deviceId);
    const groupsMayRun = !own.running && own.queue.length === 0 && !hasBacklog(own);
    for (const [stream, lane] of this.lanes) {
      if (lane.running || lane.queue.length === 0 || this.signal.aborted) continue;
      if (lane === own || groupsMayRun) void this.drain(channels, stream, lane);
    }
    if (this.catchingUp && ![...this.lanes.values()].some(hasBacklog)) {
      this.catchingUp = false;
      this.events.emit('caughtUp');
    }
  }

  private async drain(channels: Channels, stream: string, lane: Lane) {
    const isOwn = stream === this.intake.deviceId;
    const page = lane.queue.splice(0, PAGE_FRAMES);
    const channel = channels[isOwn ? 'direct' : 'group'];
    const inBulk = lane.queue.length > 0 || (page.at(-1)?.seq ?? 0) < lane.backlogEnd;
    lane.running = true;
    for (let failures = 1; !this.signal.aborted; failures++) {
      lane.alarm.reset();
      try {
        lane.position = await takePage(this.intake, channel, stream, page, inBulk);
        break;
      } catch (error) {
        this.report(error);
        await lane.alarm.sleep(backoffMs(failures));
      }
    }
    lane.running = false;
    if (this.signal.aborted) return;
    if (!inBulk) this.intake.store.endBulk();

    const acknowledge = () => {
      clearTimeout(lane.ackTimer);
      lane.ackTimer = undefined;
      lane.acked = lane.position;
      this.socket.acknowledge(stream, lane.position);
    };
    if (isOwn || lane.position - lane.acked >= READ_WINDOW_ROWS / 2) acknowledge();
    else lane.ackTimer ??= setTimeout(acknowledge, GROUP_ACK_DELAY_MS);
    this.advance(channels);
  }

  private report(error: unknown) {
    if (!this.signal.aborted) reportFault(error);
  }

  private laneOf(stream: string) {
    let lane = this.lanes.get(stream);
    if (!lane) {
      lane = {
        queue: [],
        alarm: new Alarm(),
        running: false,
        position: 0,
        acked: 0,
        backlogEnd: 0,
      };
      this.lanes.set(stream, lane);
    }
    return lane;
  }
}
