import { getAccountRecord } from '@waxwing/shared/support/operator-endpoints';
import type { AccountRecord } from '@waxwing/shared/support/records';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/Loaded';
import { PageHeading } from '../../components/PageHeading';
import { nameOf } from '../../components/PersonLink';
import { Time } from '../../components/Time';
import { AuditTrail } from '../audit/AuditTrail';
import { useRead } from '../queries';
import { Ledger } from './Ledger';
import { SuspensionButton } from './SuspensionButton';

export function AccountPage({ userId }: { userId: string }) {
  return (
    <Loaded query={useRead(getAccountRecord, { userId })}>
      {(account) => (
        <>
          <PageHeading title={nameOf(account)} subtitle={<Standing {...account} />}>
            <SuspensionButton {...account} />
          </PageHeading>
          <Tiles {...account} />
          <Ledger userId={userId} />
          <section>
            <div className="heading">
              <h2>What operators did</h2>
            </div>
            <AuditTrail userId={userId} />
          </section>
        </>
      )}
    </Loaded>
  );
}

function Standing({ publicId, suspendedSince }: AccountRecord) {
  return (
    <>
      {suspendedSince !== null && (
        <span className="label tag grave">
          Suspended since <Time dayOnly at={suspendedSince} />
        </span>
      )}
      ID {publicId}
    </>
  );
}

function Tiles({ balances, timesReported, createdAt }: AccountRecord) {
  const tiles: Record<string, ReactNode> = {
    Coins: <span className="coin">{balances.coins.toLocaleString()}</span>,
    'Gifts received': <span className="coin">{balances.gifts.toLocaleString()}</span>,
    'Times reported': timesReported.toLocaleString(),
    Joined: <Time dayOnly at={createdAt} />,
  };
  return (
    <dl className="tiles">
      {Object.entries(tiles).map(([name, value]) => (
        <div key={name}>
          <dt className="label">{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
