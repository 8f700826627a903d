import type { Account } from '@waxwing/shared/accounts/profile';
import { Mutex } from 'async-mutex';
import { createApi, type Api } from '../api/api';
import type { Http } from '../api/http';
import { randomId } from './random-id';
import type { ClientParts } from '../parts';
import type { Installation } from './installation';
import { forgetSession, saveSession, type SavedSession } from './saved-session';

export interface SessionContext {
  parts: ClientParts;
  http: Http;
  onExpired: (session: AccountSession) => void;
}

/** One sign-in on this device. It keeps its tokens and the account saved as they change. */
export class AccountSession {
  readonly api: Api;
  private readonly writes = new Mutex();
  private ended = false;

  constructor(
    private readonly context: SessionContext,
    readonly installation: Installation,
    private saved: SavedSession,
  ) {
    this.api = createApi({
      http: context.http,
      credentials: saved.credentials,
      newId: () => randomId(context.parts.primitives),
      save: (credentials) => this.save({ credentials }),
      onExpired: () => context.onExpired(this),
    });
  }

  get account(): Account {
    return this.saved.account;
  }

  async save(changes: Partial<SavedSession> = {}) {
    this.saved = { ...this.saved, ...changes };
    await this.writes.runExclusive(async () => {
      if (!this.ended) await saveSession(this.context.parts, this.installation, this.saved);
    });
  }

  async end() {
    this.ended = true;
    await this.writes.runExclusive(() => forgetSession(this.context.parts));
  }
}
