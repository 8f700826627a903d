import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { TEST_LOGINS } from '../../samples/cast';
import { BackOffice } from './BackOffice';
import { Brand } from './Brand';
import { CodeInbox } from './CodeInbox';
import { PhoneFrame } from './PhoneFrame';
import { SamplePeople } from './SamplePeople';
import { setScene, type Phones } from './set-scene';
import { Switches } from './Switches';
import { TestPush } from './TestPush';

export function DevPage() {
  const [phones, setPhones] = useState<Partial<Phones>>({});
  const { Noor, Mei } = phones;
  const scene = useQuery({
    queryKey: ['scene'],
    queryFn: Noor && Mei ? () => setScene({ Noor, Mei }) : skipToken,
    staleTime: Infinity,
  });

  return (
    <>
      <aside>
        <Brand />
        <p role="status" className={scene.status}>
          {scene.isPending && 'Signing in and sending the sample chats…'}
          {scene.isSuccess && 'Two phones on your own server. Every message is sealed.'}
          {scene.isError && `The sample chats stopped: ${scene.error.message} Reload to go on.`}
        </p>
        <CodeInbox />
        <BackOffice />
        <SamplePeople />
        <Switches phones={phones} />
        {scene.isSuccess && Noor && Mei && <TestPush phones={{ Noor, Mei }} />}
      </aside>
      <main>
        {TEST_LOGINS.map((name) => (
          <PhoneFrame
            key={name}
            name={name}
            publicId={scene.data?.[name]}
            onStarted={(phone) => setPhones((others) => ({ ...others, [name]: phone }))}
          />
        ))}
      </main>
    </>
  );
}
