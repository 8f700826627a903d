import { useMutation } from '@tanstack/react-query';
import { endOperatorSession, getOpenCounts } from '@waxwing/shared/support/operator-endpoints';
import { MINUTE_MS } from '@waxwing/shared/time';
import { Link, useLocation } from 'wouter';
import { ErrorText } from '../components/ErrorText';
import { useRead } from './queries';
import { callAsOperator, forgetSession } from './session';

export function Sidebar({ email }: { email: string }) {
  const open = useRead(getOpenCounts, {}, { refetchInterval: MINUTE_MS }).data;
  const signOut = useMutation({
    mutationFn: () => callAsOperator(endOperatorSession, {}),
    onSuccess: forgetSession,
  });
  return (
    <header className="stage sidebar">
      <p className="brand">waxwing</p>
      <p className="label">Back office</p>
      <nav>
        <Place href="/feedback" name="Feedback" count={open?.feedback} />
        <Place href="/reports" name="Reports" count={open?.reports} />
        <Place href="/accounts" name="Accounts" />
        <Place href="/audit-trail" name="Audit trail" />
      </nav>
      <p className="caption">{email}</p>
      <ErrorText error={signOut.error} />
      <button disabled={signOut.isPending} onClick={() => signOut.mutate()}>
        Sign out
      </button>
    </header>
  );
}

function Place({ href, name, count = 0 }: { href: string; name: string; count?: number }) {
  const [location] = useLocation();
  return (
    <Link href={href} aria-current={location.startsWith(href) ? 'page' : undefined}>
      {name} {count > 0 && <span className="count">{count.toLocaleString()}</span>}
    </Link>
  );
}
