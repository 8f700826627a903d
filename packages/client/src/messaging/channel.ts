import type { Refusal } from '@waxwing/shared/errors';
import type {
  AckFrame,
  EnvelopeKind,
  OutgoingEnvelope,
  StreamFrame,
} from '@waxwing/shared/relay/frames';
import type { Transaction } from '../store/transaction';

export interface ConversationRef {
  kind: 'direct' | 'group';
  /** The other person's account, or the group. My own account stands for my other devices. */
  id: string;
}

/** What travels inside the encryption, as JSON. */
export interface Content {
  type: string;
}

export interface Outgoing<Body extends Content = Content> {
  id: string;
  conversation: ConversationRef;
  content: Body;
  kind: EnvelopeKind;
  /** It must open however late it arrives. */
  lasting?: boolean;
  anonymous?: boolean;
  /** The id of the message that this edits, unsends or reacts to. */
  amends?: string;
  onlyDevices?: string[];
  /** A person sees it fail and can tap to retry. Anything else is tried until it is answered. */
  mayFail?: boolean;
  /** Saved with the ratchet step that made it, so that a retry sends the same bytes. */
  sealed?: Sealed;
}

export type Sealed = Omit<OutgoingEnvelope, 'type' | 'id' | 'kind' | 'after'>;

/** Who wrote something, as far as the encryption proves it. */
export interface Author {
  mine: boolean;
  /** An account in a direct chat, a seat in a group, and absent from an anonymous post. */
  senderId?: string;
  anonymousAlias?: number;
  /** An anonymous post's one-use public key. */
  authorKey?: string;
}

export interface Origin {
  id: string;
  conversation: ConversationRef;
  author: Author;
  sentAt: number;
  /** In a group: the reader's seat. */
  ownSeatId?: string;
  /** In a group: the server let it pass as a change to another post, so it may not be a new one. */
  amendment?: boolean;
}

export interface Opened extends Origin {
  plaintext: Uint8Array;
  /** The server let it pass as content of this type, so any other is dropped. */
  declaredType?: string;
}

/** Takes one frame inside the store's writer. If it throws, its writes are undone and it is skipped. */
export type TakeFrame = (
  tx: Transaction,
  frame: StreamFrame,
) => Promise<Opened | undefined> | Opened | undefined;

/** One kind of conversation's encryption. Only the methods without a `tx` may use the network. */
export interface Channel {
  /** Fetches whatever sealing these will need. All belong to one conversation. */
  prepare: (items: readonly [Outgoing, ...Outgoing[]]) => Promise<void>;
  /** `later` holds the conversation until `outbox.wake`; `nobody` means that no device needs it. */
  seal: (
    tx: Transaction,
    item: Outgoing,
    plaintext: Uint8Array,
  ) => Promise<Sealed | 'later' | 'nobody'>;
  /** After a refusal: seal it again `now`, seal it again `later`, or `never` send it. */
  reseal: (item: Outgoing, refusal: Refusal) => Promise<'now' | 'later' | 'never'>;
  onSent?: (tx: Transaction, item: Outgoing, ack: AckFrame) => Promise<void> | void;
  /**
   * Gets ready for the next page of a stream: envelopes, events and gaps, in order. If it throws
   * something that passes, such as `UNREACHABLE`, the page is offered again.
   */
  read: (stream: string, page: readonly StreamFrame[]) => Promise<TakeFrame>;
}

export type Channels = Record<ConversationRef['kind'], Channel>;
