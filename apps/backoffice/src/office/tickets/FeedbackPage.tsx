import { listFeedback } from '@waxwing/shared/support/operator-endpoints';
import type { TicketState } from '@waxwing/shared/support/records';
import { useState } from 'react';
import { Paged } from '../../components/Loaded';
import { PageHeading } from '../../components/PageHeading';
import { Tabs } from '../../components/Tabs';
import { usePages } from '../queries';
import { Screenshot } from './Screenshot';
import { STATE_NAMES, TicketRow } from './TicketRow';

export function FeedbackPage() {
  const [state, setState] = useState<TicketState>('open');
  return (
    <>
      <PageHeading title="Feedback" subtitle="What people write to us from the app.">
        <Tabs labels={STATE_NAMES} chosen={state} onChoose={setState} />
      </PageHeading>
      <Paged query={usePages(listFeedback, { state })} empty={`No ${state} feedback`}>
        {(tickets) =>
          tickets.map((ticket) => (
            <TicketRow
              key={ticket.number}
              queue="feedback"
              ticket={ticket}
              detail={`Version ${ticket.appVersion}`}
              attachment={ticket.hasScreenshot && <Screenshot number={ticket.number} />}
            />
          ))
        }
      </Paged>
    </>
  );
}
