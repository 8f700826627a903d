import type { CodeRequest } from '@waxwing/shared/accounts/endpoints';
import type { EnteredCode } from '@waxwing/shared/support/endpoints';
import { useState } from 'react';
import { Form } from './Form';

interface CodeStepsProps {
  addressLabel: string;
  action: string;
  destructive?: boolean;
  sendCode: (request: CodeRequest) => Promise<unknown>;
  onCode: (entered: EnteredCode) => Promise<unknown>;
}

/** Asks for an address, then for the code that was sent to it. */
export function CodeSteps({ addressLabel, action, destructive, sendCode, onCode }: CodeStepsProps) {
  const [{ address, isSent }, setStep] = useState({ address: '', isSent: false });
  const [askerId] = useState(() => crypto.randomUUID());

  async function send(typed: string) {
    await sendCode({ address: typed, askerId });
    setStep({ address: typed, isSent: true });
  }

  if (!isSent) {
    return (
      <Form
        label={addressLabel}
        initialText={address}
        inputMode="email"
        autoComplete="username"
        onSubmit={send}
      >
        {(busy) => (
          <button className="primary" disabled={busy}>
            Send code
          </button>
        )}
      </Form>
    );
  }
  return (
    <div className="stack">
      <p>
        We sent six digits to <strong>{address}</strong>.
      </p>
      <Form
        autoFocus
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmit={(code) => onCode({ address, askerId, code })}
      >
        {(busy) => (
          <>
            <button className={destructive ? 'destructive' : 'primary'} disabled={busy}>
              {action}
            </button>
            <button
              type="button"
              className="plain"
              onClick={() => setStep({ address, isSent: false })}
            >
              Start again
            </button>
          </>
        )}
      </Form>
    </div>
  );
}
