import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { TEST_SETTINGS } from './server';

const ENTRIES = {
  built: ['apps/api/dist/main.js'],
  source: ['--import', 'tsx', 'apps/api/src/main.ts'],
};

/** Or a test run that is interrupted would leave its servers behind. */
const END_WITH_PARENT =
  'data:text/javascript,process.stdin.on("end", process.exit).resume().unref()';

/** The production entry point, in a process that a test can kill. */
export async function startServerProcess(
  entry: keyof typeof ENTRIES,
  settings: Record<string, string>,
) {
  const child = spawn(process.execPath, ['--import', END_WITH_PARENT, ...ENTRIES[entry]], {
    cwd: new URL('../..', import.meta.url),
    env: { ...TEST_SETTINGS, ...settings },
  });
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const lines: string[] = [];
  const log = () => lines.join('\n');
  createInterface(child.stderr).on('line', (line) => lines.push(line));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      if (line.includes('"listening"')) resolve((JSON.parse(line) as { url: string }).url);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${log()}`)));
  });

  /** Answers with the exit code, which is null if the signal itself ended the process. */
  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }

  async function kill() {
    if (await stop('SIGKILL')) throw new Error(`The server had crashed:\n${log().slice(-3000)}`);
  }

  return { url, log, stop, kill };
}
