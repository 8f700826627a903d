import { listAuditTrail } from '@waxwing/shared/support/operator-endpoints';
import type { AuditAction, AuditEntry } from '@waxwing/shared/support/records';
import { Paged } from '../../components/Loaded';
import { PersonLink } from '../../components/PersonLink';
import { Time } from '../../components/Time';
import { usePages } from '../queries';

const ACTION_WORDS: Record<AuditAction, string> = {
  signed_in: 'Signed in',
  feedback_handled: 'Handled feedback',
  feedback_reopened: 'Reopened feedback',
  report_handled: 'Handled report',
  report_reopened: 'Reopened report',
  account_viewed: 'Looked at the account',
  account_suspended: 'Suspended the account',
  account_restored: 'Restored the account',
  entry_reversed: 'Reversed entry',
};

/** All of it, or what concerns one account. */
export function AuditTrail({ userId }: { userId?: string }) {
  return (
    <Paged query={usePages(listAuditTrail, { userId })} empty="Nothing yet">
      {(entries) => (
        <div className="scroller" role="group" aria-label="Audit trail" tabIndex={0}>
          <table>
            <thead>
              <tr>
                <th>When</th>
                <th>Operator</th>
                <th>What</th>
                {!userId && <th>Account</th>}
              </tr>
            </thead>
            <tbody>
              {entries.map((entry) => (
                <Row key={entry.number} entry={entry} withAccount={!userId} />
              ))}
            </tbody>
          </table>
        </div>
      )}
    </Paged>
  );
}

function Row({ entry, withAccount }: { entry: AuditEntry; withAccount: boolean }) {
  const { at, operator, action, reference, reason, userId, account } = entry;
  return (
    <tr>
      <td className="narrow quiet">
        <Time at={at} />
      </td>
      <td className="narrow">{operator}</td>
      <td>
        {ACTION_WORDS[action]} {reference !== null && `#${reference}`}
        {reason && <p className="caption words">{reason}</p>}
      </td>
      {withAccount && <td>{userId && <PersonLink person={account} />}</td>}
    </tr>
  );
}
