import { CloseButton, Dialog } from '../../components/Dialog';
import { Form } from '../../components/Form';

interface ReasonDialogProps {
  title: string;
  consequence: string;
  action: string;
  destructive?: boolean;
  onConfirm: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** Nothing is done to an account without a reason for the audit trail. */
export function ReasonDialog(props: ReasonDialogProps) {
  const { title, consequence, action, destructive, onConfirm, onClose } = props;
  return (
    <Dialog title={title} onClose={onClose}>
      <p>{consequence}</p>
      <Form multiline label="Reason" onSubmit={(reason) => onConfirm(reason).then(onClose)}>
        {(busy) => (
          <>
            <p className="caption">Operators see it, for good. Leave out names and addresses.</p>
            <div className="buttons">
              <CloseButton>Cancel</CloseButton>
              <button className={destructive ? 'destructive' : 'primary'} disabled={busy}>
                {action}
              </button>
            </div>
          </>
        )}
      </Form>
    </Dialog>
  );
}
