import { SECOND_MS } from '@waxwing/shared/time';

/** Each page of a backlog replaces every row on screen, which takes longer than saving the page. */
const BULK_NEWS_EVERY_MS = 2 * SECOND_MS;

type Listener = (shelfNames: string[]) => void;

/** Tells those who watch the store which shelves have changed. */
export class Watchers {
  private readonly listeners = new Set<Listener>();
  private readonly untold = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  add(listener: Listener) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  tell(shelfNames: string[]) {
    for (const name of shelfNames) this.untold.delete(name);
    if (shelfNames.length > 0) this.listeners.forEach((listener) => listener(shelfNames));
  }

  tellLater(shelfNames: string[]) {
    for (const name of shelfNames) this.untold.add(name);
    this.timer ??= setTimeout(() => this.tellAll(), BULK_NEWS_EVERY_MS);
  }

  tellAll() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.tell([...this.untold]);
  }
}
