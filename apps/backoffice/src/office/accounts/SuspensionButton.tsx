import { setSuspension } from '@waxwing/shared/support/operator-endpoints';
import type { AccountRecord } from '@waxwing/shared/support/records';
import { useState } from 'react';
import { change } from '../queries';
import { ReasonDialog } from './ReasonDialog';

const CONSEQUENCES = {
  Suspend:
    'At once, they can no longer send, receive, spend or sign in, and their app says so. They keep their chats, groups and coins.',
  Restore: 'Their phones connect again by themselves, and get the messages that are still waiting.',
};

export function SuspensionButton({ id: userId, publicId, suspendedSince }: AccountRecord) {
  // Held apart from the account, or a colleague's change could turn an open question around.
  const [asked, setAsked] = useState<keyof typeof CONSEQUENCES>();
  const offered = suspendedSince === null ? 'Suspend' : 'Restore';
  const suspended = asked === 'Suspend';
  return (
    <>
      <button
        className={offered === 'Suspend' ? 'danger' : undefined}
        onClick={() => setAsked(offered)}
      >
        {offered} account
      </button>
      {asked && (
        <ReasonDialog
          title={`${asked} ${publicId}?`}
          consequence={CONSEQUENCES[asked]}
          action={asked}
          destructive={suspended}
          onConfirm={(reason) => change(setSuspension, { userId, suspended, reason })}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
