import type { SyntheticEvent } from 'react';
import { PHONE_STARTED, type PhoneHandle } from '../phone/handle';

interface PhoneFrameProps {
  name: string;
  publicId: string | undefined;
  onStarted: (phone: PhoneHandle) => void;
}

export function PhoneFrame({ name, publicId, onStarted }: PhoneFrameProps) {
  function watchStart({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) {
    const report = () => {
      if (contentWindow?.phone) onStarted(contentWindow.phone);
    };
    contentWindow?.addEventListener(PHONE_STARTED, report);
    report();
  }

  return (
    <figure>
      <iframe
        title={`${name}'s phone`}
        src={`/phone?device=dev-page-${name}`}
        onLoad={watchStart}
      />
      <figcaption>
        <b>{name}</b>{' '}
        {publicId && (
          <>
            ID <code>{publicId}</code>
          </>
        )}
      </figcaption>
    </figure>
  );
}
