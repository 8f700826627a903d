import pg from 'pg';
import { SetupError } from './setup-error';

const LOGIN_REFUSED = /^28/;
const NOT_ALLOWED = '42501';

const asAdministrator = (statement: string) => `  sudo -u postgres psql -c "${statement}"`;

function advise(code: string, user: string, usesDefaults: boolean) {
  if (code === NOT_ALLOWED) {
    return [
      'The role must be able to create databases:',
      asAdministrator(`ALTER ROLE ${user} CREATEDB`),
    ];
  }
  if (!LOGIN_REFUSED.test(code)) return ['Check that PostgreSQL is installed and running there.'];
  if (!usesDefaults) return ['Check the name and password in DATABASE_URL.'];
  return [
    'Create the role once:',
    asAdministrator("CREATE ROLE waxwing LOGIN CREATEDB PASSWORD 'waxwing'"),
  ];
}

/** Says why PostgreSQL cannot be used and what to do, without repeating a password. */
export function explainDatabaseFault(url: string, fault: unknown): SetupError {
  const { host, port, user = '', password } = new pg.Client(url);
  const { code = '', message } = fault as NodeJS.ErrnoException;
  const lines = [
    `Cannot use PostgreSQL at ${host}:${port} as ${user}: ${message || code}`,
    ...advise(code, user, user === 'waxwing' && password === 'waxwing'),
    'To use another server, set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/waxwing_dev',
  ];
  return new SetupError(lines.join('\n'));
}
