import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, type Listener } from '../loopback';
import type { Inbox } from './inbox';

/** An SMTP server that passes nothing on. */
export async function startMailCatcher(inbox: Inbox): Promise<Listener> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const deliver = async () => {
        const { text = '' } = await PostalMime.parse(await buffer(stream));
        envelope.rcptTo.forEach(({ address }) => inbox.receive(address, text));
      };
      deliver().then(() => done(), done);
    },
  });
  return {
    url: `smtp://${await listenOnLoopback(smtp.server)}`,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
