import { listenOnLoopback, LOOPBACK } from '@waxwing/dev/loopback';
import { delay, noop } from 'es-toolkit';
import { connect, createServer, type Socket } from 'node:net';

export type Balancer = Awaited<ReturnType<typeof startBalancer>>;

/** One TCP connection on its way through the balancer. */
class Link {
  private stalled: Promise<void> | undefined;

  constructor(
    private readonly phone: Socket,
    private readonly server: Socket,
  ) {
    phone.on('error', noop).pipe(server, { end: false });
    server.on('error', noop).pipe(phone);
    phone.on('close', () => void Promise.resolve(this.stalled).then(() => server.end().resume()));
    server.on('close', () => phone.destroySoon());
  }

  /** What a stall holds still reaches the server, when the phone has long moved on. */
  cut() {
    this.phone.destroy();
  }

  async stall(ms: number) {
    const ends = [this.phone, this.server];
    for (const end of ends) end.cork();
    await (this.stalled = delay(ms));
    for (const end of ends) end.uncork();
  }
}

/** Hands each connection to the next of `servers`, as that list stands at the time. */
export async function startBalancer(servers: readonly { url: string }[]) {
  const links = new Set<Link>();
  let turn = 0;
  const listener = createServer({ noDelay: true }, (phone) => {
    const next = servers[turn++ % servers.length];
    if (!next) {
      phone.destroy();
      return;
    }
    const port = Number(new URL(next.url).port);
    const link = new Link(phone, connect({ host: LOOPBACK, port, noDelay: true }));
    links.add(link);
    phone.on('close', () => links.delete(link));
  });
  return {
    url: `http://${await listenOnLoopback(listener)}`,
    links,
    close() {
      listener.close();
      for (const link of links) link.cut();
    },
  };
}
