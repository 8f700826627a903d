import { Redirect, Route, Router, Switch } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import { AccountPage } from './accounts/AccountPage';
import { LookUpPage } from './accounts/LookUpPage';
import { AuditPage } from './audit/AuditPage';
import { useSession } from './session';
import { Sidebar } from './Sidebar';
import { SignIn } from './SignIn';
import { FeedbackPage } from './tickets/FeedbackPage';
import { ReportsPage } from './tickets/ReportsPage';

export function Office() {
  const { session } = useSession();
  if (!session) return <SignIn />;
  return (
    <Router hook={useHashLocation}>
      <div className="office">
        <Sidebar email={session.email} />
        <main>
          <Switch>
            <Route path="/feedback" component={FeedbackPage} />
            <Route path="/reports" component={ReportsPage} />
            <Route path="/accounts" component={LookUpPage} />
            <Route path="/accounts/:userId">
              {({ userId }) => <AccountPage key={userId} userId={userId} />}
            </Route>
            <Route path="/audit-trail" component={AuditPage} />
            <Redirect replace to="/feedback" />
          </Switch>
        </main>
      </div>
    </Router>
  );
}
