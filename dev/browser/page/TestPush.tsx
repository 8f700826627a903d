import { useMutation } from '@tanstack/react-query';
import type { Phones } from './set-scene';

/** Goes the whole way: a real message, the server's push, a fetch and a notification. */
async function writeToLockedPhone({ Noor, Mei }: Phones) {
  Mei.platform.system.setLocked(true);
  const chat = { kind: 'direct', id: Mei.signedIn().account.id } as const;
  await Noor.signedIn().messenger.messages.sendText(chat, 'Did this wake your phone?');
}

export function TestPush({ phones }: { phones: Phones }) {
  const { mutate, error } = useMutation({ mutationFn: () => writeToLockedPhone(phones) });
  return (
    <>
      <button onClick={() => mutate()}>Test push</button>
      <p className={error ? 'error' : undefined}>
        {error?.message ?? 'Locks Mei’s phone, and has Noor write to her.'}
      </p>
    </>
  );
}
