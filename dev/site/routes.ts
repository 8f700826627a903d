import { parseOrRefuse } from '@waxwing/api/refusals';
import { Refusal } from '@waxwing/shared/errors';
import type { Connect, Plugin } from 'vite';
import { crowdOrder, type CrowdOrder } from '../crowd/order';
import type { Inbox } from '../inbox/inbox';
import type { LocalPushService } from '../push/local-push-service';

export interface DevFacts {
  inbox: Inbox;
  /** Phones name their storage after it, so a new database meets only fresh installs. */
  databaseId: string;
  pushService?: LocalPushService;
  /** Fills a group, and says how it went. */
  gather?: (order: CrowdOrder) => Promise<string>;
}

function readInbox(inbox: Inbox, to: string | null) {
  if (to === null) return { codes: inbox.codes };
  // A phone number's plus sign reads as a space unless the caller escaped it.
  const code = inbox.codeFor(to.replace(/^ (?=\d[^@]*$)/, '+'));
  if (!code) throw new Refusal('NOT_FOUND', { message: 'No code has been sent to this address.' });
  return { code };
}

async function answer(facts: DevFacts, { pathname, searchParams }: URL) {
  const { inbox, databaseId, pushService, gather } = facts;
  if (pathname === '/inbox') return readInbox(inbox, searchParams.get('to'));
  if (pathname === '/database') return { id: databaseId };
  if (pathname === '/pushes') return { messages: pushService?.take(searchParams.get('to') ?? '') };
  if (pathname !== '/crowd' || !gather) throw new Refusal('NOT_FOUND');
  return { message: await gather(parseOrRefuse(crowdOrder, Object.fromEntries(searchParams))) };
}

export function devRoutes(facts: DevFacts): Plugin {
  const mount = ({ middlewares }: { middlewares: Connect.Server }) => {
    middlewares.use('/dev', (request, response) => {
      const send = (status: number, body: object) =>
        response
          .writeHead(status, { 'content-type': 'application/json', 'cache-control': 'no-store' })
          .end(JSON.stringify(body));
      answer(facts, new URL(request.url ?? '/', 'http://localhost')).then(
        (body) => send(200, body),
        (error: unknown) =>
          error instanceof Refusal
            ? send(error.status, error.body)
            : send(500, { message: String(error) }),
      );
    });
  };
  return { name: 'dev-routes', configureServer: mount, configurePreviewServer: mount };
}
