import { createServer, request } from 'node:http';
import { serveOnLoopback } from '@waxwing/dev/loopback';
import { WebSocket } from 'ws';

/** Stands between one phone and the server, to count its HTTP requests and to cut chosen ones. */
export async function startLink(serverUrl: string) {
  const passed: string[] = [];
  const dropped: string[] = [];
  let cut: RegExp | undefined;
  let held = Promise.resolve();

  const { url, close } = await serveOnLoopback(
    createServer((incoming, outgoing) => {
      const { method = '', url: path = '', headers } = incoming;
      const line = `${method} ${path}`;
      if (cut?.test(line)) {
        dropped.push(line);
        incoming.socket.destroy();
        return;
      }
      passed.push(line);
      const onward = request(serverUrl + path, { method, headers }, (answer) => {
        void held.then(() =>
          answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers)),
        );
      });
      incoming.pipe(onward.on('error', () => outgoing.destroy()));
    }),
  );

  return {
    phoneOptions: {
      serverUrl: url,
      openSocket: (address: string) => new WebSocket(serverUrl + new URL(address).pathname),
    },
    passed,
    dropped,
    cut: (requests: RegExp) => (cut = requests),
    mend: () => (cut = undefined),
    /** Keeps the server's answers back until the result is called. */
    hold() {
      let release: () => void;
      held = new Promise((resolve) => (release = resolve));
      return () => release();
    },
    close,
  };
}
