import { getScreenshot } from '@waxwing/shared/support/operator-endpoints';
import { useState } from 'react';
import { CloseButton, Dialog } from '../../components/Dialog';
import { Loaded } from '../../components/Loaded';
import { useRead } from '../queries';

const picture = ({ jpeg }: { jpeg: string }) => (
  <img src={`data:image/jpeg;base64,${jpeg}`} alt="The sender's screen" />
);

export function Screenshot({ number }: { number: number }) {
  const query = useRead(getScreenshot, { number }, { staleTime: 'static' });
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <>
      <button className="thumbnail" aria-label="Open screenshot" onClick={() => setEnlarged(true)}>
        {query.data && picture(query.data)}
      </button>
      {isEnlarged && (
        <Dialog title={`Screenshot of #${number}`} onClose={() => setEnlarged(false)}>
          <Loaded query={query}>{picture}</Loaded>
          <CloseButton>Close</CloseButton>
        </Dialog>
      )}
    </>
  );
}
