import { execFileSync } from 'node:child_process';

/** These tests run what `npm start` runs, so it must not be an earlier build. */
export function setup() {
  execFileSync('npm', ['run', 'build', '--workspace', '@waxwing/api'], { stdio: 'pipe' });
}
