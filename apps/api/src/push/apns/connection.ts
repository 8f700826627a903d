import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { noop } from 'es-toolkit';
import { ANSWER_TIMEOUT_MS } from '../gateway';

/** One HTTP/2 connection, kept open because Apple takes repeated connecting for an attack. */
export class Connection {
  private session: ClientHttp2Session | undefined;

  constructor(private readonly origin: string) {}

  /** Tries twice, since an idle connection may have died unnoticed. */
  post(headers: OutgoingHttpHeaders, body: string) {
    return this.postOnce(headers, body).catch(() => this.postOnce(headers, body));
  }

  private async postOnce(headers: OutgoingHttpHeaders, body: string) {
    const session = this.open();
    try {
      const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
      const stream = session.request({ ...headers, ':method': 'POST' }, { signal }).end(body);
      const answer: { status?: number } = {};
      stream.on('response', (fields) => (answer.status = fields[':status']));
      const complaint = await text(stream);
      // A stream whose connection is dropped can end with neither an answer nor an error.
      if (!answer.status) throw new Error('The connection ended before an answer.');
      return { status: answer.status, body: complaint };
    } catch (error) {
      session.close();
      throw error;
    }
  }

  private open() {
    if (!this.session || this.session.closed || this.session.destroyed) {
      // Each stream reports the session's error as its own.
      this.session = connect(this.origin).on('error', noop);
      this.session.unref();
    }
    return this.session;
  }
}
