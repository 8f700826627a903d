import { PLACEHOLDER_ID } from '@waxwing/shared/push/message';
import { SECOND_MS } from '@waxwing/shared/time';
import { Mutex } from 'async-mutex';
import { delay } from 'es-toolkit';
import { reportFault } from '../faults';
import type { Wakefulness } from '../push/wakefulness';
import type { News } from './news';
import type { Notifications, Wording } from './parts';
import { noteIdOf, topicOf, type Topic } from './topic';

/** Android drops updates beyond five a second, and one of them may be the one that unsends. */
const PAUSE_MS = SECOND_MS / 4;

/** A burst of messages makes one sound. It ends before the app sleeps and its timers stop. */
const HUSH_MS = 2 * SECOND_MS;

/** Keeps one notification for each topic that got news while the app was away, and keeps it true. */
export class Tray {
  private news: News | undefined;
  /** By note, whether something has arrived, and not only changed. */
  private readonly stale = new Map<string, boolean>();
  private readonly inTurn = new Mutex();
  private isHushed = false;

  constructor(
    private readonly notifications: Notifications,
    private readonly wakefulness: Wakefulness,
    private readonly wording: Wording,
  ) {}

  /** With no news, nobody is signed in, and every notification goes. */
  follow(news: News | undefined) {
    if (news && news === this.news) return;
    this.news = news;
    const isAway = () => this.wakefulness.presence() === 'background';
    news?.events.on('arrived', (topic) => this.mark(topic, isAway()));
    news?.events.on('changed', (topic) => this.mark(topic, false));
    news?.events.on('previewChanged', () => this.reviewAll());
    this.reviewAll();
  }

  /** Call it once all that the placeholder stood for has been taken in. */
  retirePlaceholder() {
    return this.whileAwake(() => this.notifications.dismiss(PLACEHOLDER_ID));
  }

  private reviewAll() {
    void this.whileAwake(async () => {
      const topics = (await this.notifications.shownIds()).flatMap((id) => topicOf(id) ?? []);
      for (const topic of topics) this.mark(topic, false);
    });
  }

  private mark(topic: Topic, hasArrived: boolean) {
    const id = noteIdOf(topic);
    const queued = this.stale.get(id);
    this.stale.set(id, hasArrived || queued === true);
    if (queued === undefined) void this.whileAwake(() => this.redraw(topic));
  }

  private async redraw(topic: Topic) {
    const { notifications } = this;
    const id = noteIdOf(topic);
    const hasArrived = this.stale.get(id) === true;
    this.stale.delete(id);
    const shownIds = await notifications.shownIds();
    if (!hasArrived && !shownIds.includes(id)) return;

    const story = await this.news?.storyOf(topic);
    if (!story) return notifications.dismiss(id);
    // The system has already sounded for the placeholder.
    const sounds = hasArrived && !shownIds.includes(PLACEHOLDER_ID) && this.takeTurnToSound();
    await notifications.show({ id, ...this.wording.story(story), silent: !sounds });
    await delay(PAUSE_MS);
  }

  private takeTurnToSound() {
    if (this.isHushed) return false;
    this.isHushed = true;
    setTimeout(() => (this.isHushed = false), HUSH_MS);
    return true;
  }

  private whileAwake(work: () => Promise<void>) {
    return this.inTurn.runExclusive(work).catch(reportFault).finally(this.wakefulness.hold());
  }
}
