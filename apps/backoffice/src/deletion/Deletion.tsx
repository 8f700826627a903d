import { deleteAccountByCode, requestDeletionCode } from '@waxwing/shared/support/endpoints';
import { useState } from 'react';
import { call } from '../call';
import { CodeSteps } from '../components/CodeSteps';

export function Deletion() {
  const [outcome, setOutcome] = useState<{ hadAccount: boolean }>();
  if (!outcome) {
    return (
      <CodeSteps
        destructive
        addressLabel="Phone number or e-mail"
        action="Delete for good"
        sendCode={(request) => call(requestDeletionCode, request)}
        onCode={(entered) => call(deleteAccountByCode, entered).then(setOutcome)}
      />
    );
  }
  return outcome.hadAccount ? (
    <div role="alert" className="stack">
      <h2>Your account is deleted</h2>
      <p>Thank you for having used Waxwing.</p>
    </div>
  ) : (
    <div role="alert" className="stack">
      <h2>No account uses this address</h2>
      <p>It may be deleted already, or you may have signed in with another number or e-mail.</p>
      <button onClick={() => setOutcome(undefined)}>Try another</button>
    </div>
  );
}
