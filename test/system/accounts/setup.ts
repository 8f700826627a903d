import { afterAll, afterEach } from 'vitest';
import { createPeople } from '../../support/people';
import { startTestServer } from '../../support/server';

/** One server for a file, and people who last for one test. */
export async function startAccountTests(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  const people = createPeople(server);
  afterEach(people.close);
  afterAll(() => server.close());

  /** Asks as any program could, with none of the client's checks before it. */
  async function ask(route: string, body?: object, token?: string) {
    const [method, path = ''] = route.split(' ');
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, ...((await response.json()) as object) };
  }

  return { server, people, ask };
}
