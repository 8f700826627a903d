import type {
  CallAction,
  CallDisplay,
  DisplayedCall,
  Note,
  Notifications,
} from '@waxwing/client/notifications/parts';
import type { Lifecycle, Presence } from '@waxwing/client/push/parts';
import { createStore } from 'zustand/vanilla';

interface SystemState {
  presence: Presence;
  isKeptRunning: boolean;
  permission: 'unasked' | 'allowed' | 'refused';
  /** The newest first. */
  notes: Note[];
  call?: DisplayedCall;
}

/** Plays a phone's system: what it shows outside the app, and whether the app is on the screen. */
export class LocalSystem {
  readonly state = createStore<SystemState>(() => ({
    presence: 'active',
    isKeptRunning: false,
    permission: 'allowed',
    notes: [],
  }));
  private onOpen: ((id: string) => void) | undefined;
  private onAction: ((action: CallAction) => void) | undefined;

  /** `ask` puts one of the system's questions to the phone's owner. */
  constructor(private readonly ask: (question: string) => boolean) {}

  readonly lifecycle: Lifecycle = {
    graceMs: 0,
    keepRunning: (isKeptRunning) => this.state.setState({ isKeptRunning }),
    watch: (listener) => {
      listener(this.now.presence);
      return this.state.subscribe(({ presence }, before) => {
        if (presence !== before.presence) listener(presence);
      });
    },
  };

  readonly notifications: Notifications = {
    show: (note) => this.change(this.isAllowed ? { notes: [note, ...this.notesBut(note.id)] } : {}),
    dismiss: (id) => this.change({ notes: this.notesBut(id) }),
    shownIds: () => Promise.resolve(this.now.notes.map(({ id }) => id)),
    onOpen: (listener) => (this.onOpen = listener),
    areAllowed: () => Promise.resolve(this.isAllowed),
    askToAllow: async () => {
      if (this.now.permission === 'unasked') await this.decide('Allow notifications?');
      return this.isAllowed;
    },
    openSettings: () => this.decide('Settings: allow notifications?'),
  };

  readonly callDisplay: CallDisplay = {
    show: (call) => this.change({ call }),
    end: (callId) => this.change(this.now.call?.id === callId ? { call: undefined } : {}),
    onAction: (listener) => (this.onAction = listener),
  };

  get now() {
    return this.state.getState();
  }

  setLocked(isLocked: boolean) {
    this.state.setState({ presence: isLocked ? 'background' : 'active' });
  }

  tap(noteId: string) {
    this.state.setState({ presence: 'active', notes: this.notesBut(noteId) });
    this.onOpen?.(noteId);
  }

  press(callId: string, action: CallAction['action']) {
    this.onAction?.({ callId, action });
  }

  private get isAllowed() {
    return this.now.permission === 'allowed';
  }

  private notesBut(id: string) {
    return this.now.notes.filter((note) => note.id !== id);
  }

  private decide(question: string) {
    return this.change({ permission: this.ask(question) ? 'allowed' : 'refused' });
  }

  private change(changes: Partial<SystemState>) {
    this.state.setState(changes);
    return Promise.resolve();
  }
}
