import { listReports } from '@waxwing/shared/support/operator-endpoints';
import type { ReportTicket, TicketState } from '@waxwing/shared/support/records';
import type { ReportReason } from '@waxwing/shared/support/report';
import { useState } from 'react';
import { Paged } from '../../components/Loaded';
import { PageHeading } from '../../components/PageHeading';
import { PersonLink } from '../../components/PersonLink';
import { Tabs } from '../../components/Tabs';
import { usePages } from '../queries';
import { STATE_NAMES, TicketRow } from './TicketRow';

const REASON_NAMES: Record<ReportReason, string> = {
  spam: 'Spam',
  scam: 'Scam',
  harassment: 'Harassment',
  child_safety: 'Child at risk',
  illegal: 'Illegal content',
  other: 'Other',
};

export function ReportsPage() {
  const [state, setState] = useState<TicketState>('open');
  return (
    <>
      <PageHeading
        title="Reports"
        subtitle="Each is its reporter's word. No message comes with it."
      >
        <Tabs labels={STATE_NAMES} chosen={state} onChoose={setState} />
      </PageHeading>
      <Paged query={usePages(listReports, { state })} empty={`No ${state} reports`}>
        {(tickets) =>
          tickets.map((ticket) => (
            <TicketRow
              key={ticket.number}
              queue="reports"
              ticket={ticket}
              subject={<Subject {...ticket} />}
            />
          ))
        }
      </Paged>
    </>
  );
}

function Subject({ reason, kind, accused, alias, groupName, groupOwner }: ReportTicket) {
  return (
    <p>
      <span className={reason === 'child_safety' ? 'label tag grave' : 'label tag'}>
        {REASON_NAMES[reason]}
      </span>{' '}
      {(kind === 'contact' || kind === 'member') && <PersonLink person={accused} />}
      {kind === 'alias' && <strong>Anonymous #{alias}</strong>}
      {kind !== 'contact' && (
        <>
          {kind === 'group' ? 'The group ' : ' in the group '}
          <strong dir="auto">{groupName}</strong>
        </>
      )}
      {(kind === 'alias' || kind === 'group') &&
        (groupOwner ? (
          <>
            , owned by <PersonLink person={groupOwner} />
          </>
        ) : (
          ', since dissolved'
        ))}
    </p>
  );
}
