import { listLedger, reverseEntry } from '@waxwing/shared/support/operator-endpoints';
import type { LedgerLine } from '@waxwing/shared/support/records';
import { isReversible, type UserAccount } from '@waxwing/shared/wallet/ledger';
import { useState } from 'react';
import { Paged } from '../../components/Loaded';
import { Tabs } from '../../components/Tabs';
import { Time } from '../../components/Time';
import { change, usePages } from '../queries';
import { describeReversal, LineWords } from './ledger-words';
import { ReasonDialog } from './ReasonDialog';

const ACCOUNT_NAMES: Record<UserAccount, string> = { coins: 'Coins', gifts: 'Gifts received' };

const SIGNED = new Intl.NumberFormat(undefined, { signDisplay: 'always' });

export function Ledger({ userId }: { userId: string }) {
  const [account, setAccount] = useState<UserAccount>('coins');
  const [disputed, setDisputed] = useState<LedgerLine>();
  return (
    <section>
      <div className="heading">
        <h2>Ledger</h2>
        <Tabs labels={ACCOUNT_NAMES} chosen={account} onChoose={setAccount} />
      </div>
      <Paged query={usePages(listLedger, { userId, account })} empty="No entries yet">
        {(lines) => <Lines lines={lines} onDispute={setDisputed} />}
      </Paged>
      {disputed && (
        <ReasonDialog
          title={`Reverse entry #${disputed.id}?`}
          consequence={`${describeReversal(disputed)} A reversal cannot be undone.`}
          action="Reverse entry"
          onConfirm={(reason) => change(reverseEntry, { userId, entryId: disputed.id, reason })}
          onClose={() => setDisputed(undefined)}
        />
      )}
    </section>
  );
}

function Lines({
  lines,
  onDispute,
}: {
  lines: LedgerLine[];
  onDispute: (line: LedgerLine) => void;
}) {
  return (
    <div className="scroller" role="group" aria-label="Ledger" tabIndex={0}>
      <table>
        <thead>
          <tr>
            <th>Entry</th>
            <th>When</th>
            <th>What</th>
            <th className="end">Coins</th>
            <th className="end">Dispute</th>
          </tr>
        </thead>
        <tbody>
          {lines.map((line) => (
            <tr key={line.id}>
              <td className="narrow quiet">#{line.id}</td>
              <td className="narrow quiet">
                <Time at={line.at} />
              </td>
              <td>
                <LineWords {...line} />
              </td>
              <td className="narrow end">
                <strong>{SIGNED.format(line.coins)}</strong>
              </td>
              <td className="narrow end quiet">
                {line.reversed && 'Reversed'}
                {!line.reversed && isReversible(line.kind) && (
                  <button className="plain" onClick={() => onDispute(line)}>
                    Reverse
                  </button>
                )}
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
