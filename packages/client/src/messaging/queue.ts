import type { Shelf } from '../store/shelf';
import type { Outgoing } from './channel';

export interface Queued extends Outgoing {
  position: number;
  failures: number;
  resealed?: boolean;
}

export const OUTBOX = 'outbox';

export const queueOf = (conversationId: string): Shelf<Queued> => ({
  name: `${OUTBOX}/${conversationId}`,
  keyOf: ({ id }) => id,
  rankOf: ({ position }) => position,
  warm: true,
});
