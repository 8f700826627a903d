import { pick } from 'es-toolkit';
import { startTestServer } from '../../support/server';

// A second server on a test's database, in a process that the test can kill.

const settings = pick(process.env, ['DATABASE_URL', 'AUTH_SECRET']) as Record<string, string>;
const { url } = await startTestServer({ settings });
process.on('disconnect', () => process.exit()).send?.(url);
