import {
  requestOperatorCode,
  startOperatorSession,
} from '@waxwing/shared/support/operator-endpoints';
import { call } from '../call';
import { CodeSteps } from '../components/CodeSteps';
import { useSession } from './session';

export function SignIn() {
  return (
    <main className="stage stack sign-in">
      <p className="brand">waxwing</p>
      <h1>Back office</h1>
      <CodeSteps
        addressLabel="E-mail"
        action="Sign in"
        sendCode={(request) => call(requestOperatorCode, request)}
        onCode={async (entered) =>
          useSession.setState({ session: await call(startOperatorSession, entered) })
        }
      />
      <p className="caption">For operators only. What you do here is recorded.</p>
    </main>
  );
}
