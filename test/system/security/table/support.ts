import { randomUUID } from 'node:crypto';
import type { World } from '../world';
import { guessedCode, newAddress } from './accounts';
import { EVER_MEMBERS, everyone, operators, row, users } from './row';

const open = () => ({ state: 'open', before: 1000 });
const aboutHer =
  (more?: object) =>
  ({ owner }: World) => ({ userId: owner.userId, ...more });

export const supportRows = [
  row('GET /contact-address', everyone('ok')),
  row('POST /deletion/request-code', everyone('ok'), newAddress),
  row('POST /deletion/confirm', everyone('CODE_EXPIRED'), guessedCode),
  row('PUT /feedback/:id', users('ok'), () => ({
    id: randomUUID(),
    text: 'More birds, please.',
    appVersion: '1.0.0',
  })),
  row('PUT /reports/:id', EVER_MEMBERS, ({ groupId, alias }) => ({
    id: randomUUID(),
    target: { kind: 'alias', groupId, alias },
    reason: 'other',
    text: 'Rude.',
  })),

  row('POST /operator/request-code', everyone('ok'), newAddress),
  row('POST /operator/session', everyone('CODE_EXPIRED'), guessedCode),
  row('GET /operator/open', operators('ok')),
  row('GET /operator/feedback', operators('ok'), open),
  row('GET /operator/feedback/:number/screenshot', operators('NOT_FOUND'), () => ({ number: 1 })),
  row('GET /operator/reports', operators('ok'), open),
  row('PUT /operator/tickets/:queue/:number', operators('ok'), () => ({
    queue: 'feedback',
    number: 1,
    state: 'handled',
  })),
  row('POST /operator/look-up', operators('ok'), ({ owner }) => ({ name: owner.address })),
  row('GET /operator/accounts/:userId', operators('ok'), aboutHer()),
  row(
    'GET /operator/accounts/:userId/ledger/:account',
    operators('ok'),
    aboutHer({ account: 'coins' }),
  ),
  row(
    'PUT /operator/accounts/:userId/reversals/:entryId',
    operators('NOT_ENOUGH_COINS'),
    aboutHer({ entryId: 1, reason: 'Disputed.' }),
  ),
  row(
    'PUT /operator/accounts/:userId/suspension',
    operators('ok'),
    aboutHer({ suspended: true, reason: 'Spam.' }),
  ),
  row('GET /operator/audit-trail', operators('ok'), aboutHer()),
  row('DELETE /operator/session', operators('ok')),
];
