import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { serveOnLoopback, type Listener } from '../loopback';
import type { Inbox } from './inbox';

const sms = z.object({ to: z.string(), text: z.string() });

/** An SMS gateway that passes nothing on. */
export const startSmsGateway = (inbox: Inbox): Promise<Listener> =>
  serveOnLoopback(
    createServer((request, response) => {
      const deliver = async () => {
        const { to, text } = sms.parse(await json(request));
        inbox.receive(to, text);
      };
      deliver().then(
        () => response.writeHead(202).end(),
        () => response.writeHead(400).end(),
      );
    }),
  );
