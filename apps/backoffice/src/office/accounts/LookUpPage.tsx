import { lookUpAccount } from '@waxwing/shared/support/operator-endpoints';
import { useLocation } from 'wouter';
import { Form } from '../../components/Form';
import { PageHeading } from '../../components/PageHeading';
import { callAsOperator } from '../session';

export function LookUpPage() {
  const [, navigate] = useLocation();

  async function open(name: string) {
    const { userId } = await callAsOperator(lookUpAccount, { name });
    navigate(`/accounts/${userId}`);
  }

  return (
    <>
      <PageHeading
        title="Accounts"
        subtitle="Read a ledger, settle a dispute, suspend or restore."
      />
      <search className="stack look-up">
        <Form autoFocus autoComplete="off" label="User ID, phone number or e-mail" onSubmit={open}>
          {(busy) => (
            <button className="primary" disabled={busy}>
              Look up
            </button>
          )}
        </Form>
        <p className="caption">
          Only an exact match is found. The audit trail notes whom you look at.
        </p>
      </search>
    </>
  );
}
