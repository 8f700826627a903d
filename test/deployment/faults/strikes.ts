import { runSql } from '@waxwing/dev/database';
import { delay, invariant, range, retry } from 'es-toolkit';
import type { Balancer } from '../cluster/balancer';
import type { Cluster } from '../cluster/cluster';
import type { Player } from './player';

interface Scene {
  cluster: Cluster;
  balancer: Balancer;
  players: Player[];
}

/** `luck` is a seeded number that picks the victims and the timing. */
type Strike = (scene: Scene, luck: number) => Promise<unknown>;

const halfOf = <Item>(items: Iterable<Item>, luck: number) =>
  [...items].filter((_, index) => (index + luck) % 2 === 0);

/** Each resolves once what it broke is there again. */
export const STRIKES = {
  async killServer({ cluster: { servers, startServer } }, luck) {
    const index = luck % servers.length;
    invariant(servers[index], 'The cluster is empty.');
    await servers[index].kill();
    servers.splice(index, 1);
    // A server whose connection is cut while it migrates exits, and its supervisor tries again.
    servers.push(await retry(() => startServer(), 4));
  },

  restartRedis: ({ cluster }, luck) => cluster.withoutRedis(() => delay(luck % 1500)),

  async cutDatabaseConnections({ cluster }, luck) {
    for (const cut of range(3)) {
      await delay(cut * (luck % 150));
      await runSql(
        cluster.settings.DATABASE_URL,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
      );
    }
  },

  async cutSockets({ balancer }, luck) {
    await delay(luck % 50);
    for (const link of halfOf(balancer.links, luck)) link.cut();
  },

  async stallSockets({ balancer }, luck) {
    const links = halfOf(balancer.links, luck);
    const stalls = links.map((link) => link.stall(1000 + (luck % 1500)));
    await delay(300);
    for (const link of halfOf(links, luck >> 1)) link.cut();
    await Promise.all(stalls);
  },

  crashPhones: ({ players }, luck) =>
    Promise.all(
      halfOf(players, luck).map((player, index) => player.crashAfter((luck >> (index + 1)) % 60)),
    ),
} satisfies Record<string, Strike>;
