import { useMutation } from '@tanstack/react-query';
import { setTicketState } from '@waxwing/shared/support/operator-endpoints';
import type { Queue, Ticket, TicketState } from '@waxwing/shared/support/records';
import type { ReactNode } from 'react';
import { ErrorText } from '../../components/ErrorText';
import { PersonLink } from '../../components/PersonLink';
import { Time } from '../../components/Time';
import { change } from '../queries';

export const STATE_NAMES: Record<TicketState, string> = { open: 'Open', handled: 'Handled' };

interface TicketRowProps {
  queue: Queue;
  ticket: Ticket;
  subject?: ReactNode;
  /** Ends the line that says who wrote and when. */
  detail?: string;
  attachment?: ReactNode;
}

export function TicketRow({ queue, ticket, subject, detail, attachment }: TicketRowProps) {
  const { number, author, text, createdAt, handledAt, handledBy } = ticket;
  const isOpen = handledAt === null;
  const toggle = useMutation({
    mutationFn: () => change(setTicketState, { queue, number, state: isOpen ? 'handled' : 'open' }),
  });
  return (
    <article className="ticket">
      <p className="number">#{number}</p>
      <div className="stack">
        {subject}
        {text && (
          <p className="words" dir="auto">
            {text}
          </p>
        )}
        <p className="caption">
          From <PersonLink person={author} /> · <Time at={createdAt} /> {detail && `· ${detail}`}
        </p>
        {!isOpen && (
          <p className="caption">
            Handled by {handledBy} · <Time at={handledAt} />
          </p>
        )}
        <ErrorText error={toggle.error} />
      </div>
      {attachment}
      <button disabled={toggle.isPending} onClick={() => toggle.mutate()}>
        {isOpen ? 'Mark handled' : 'Reopen'}
      </button>
    </article>
  );
}
