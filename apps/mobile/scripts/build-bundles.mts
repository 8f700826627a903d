// Proves that the app bundles and compiles for both phones. Xcode and Gradle make the bundles
// that ship, with the same Metro configuration and compiler.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP = path.resolve(import.meta.dirname, '..');
const REPOSITORY = path.resolve(APP, '../..');
const TOOLING = /^(dev|test|bench)[\\/]|\.test\.tsx?$/;

const COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

const packageFolder = (name: string) =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

function run(program: string, args: string[]) {
  const env = { WAXWING_SERVER_URL: 'https://waxwing.invalid', ...process.env };
  execFileSync(program, args, { cwd: APP, env, stdio: 'inherit' });
}

function bundle(platform: string, output: string) {
  run(process.execPath, [
    path.join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${output}.js`,
    `--sourcemap-output=${output}.js.map`,
  ]);
}

function refuseTooling(output: string) {
  const { sections } = JSON.parse(readFileSync(`${output}.js.map`, 'utf8')) as SourceMap;
  const tooling = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(REPOSITORY, source))
    .filter((source) => TOOLING.test(source));
  if (tooling.length > 0) {
    throw new Error(`A release bundle must not hold development code:\n${tooling.join('\n')}`);
  }
}

function compile(output: string) {
  const host = `${process.platform}-${process.arch}`;
  const compiler = COMPILERS[host];
  if (!compiler) {
    console.warn(`Hermes has no compiler for ${host}, so ${output}.js was not compiled.`);
    return;
  }
  const hermesc = path.join(packageFolder('hermes-compiler'), 'hermesc', compiler);
  run(hermesc, ['-O', '-w', '-emit-binary', `-out=${output}.hbc`, `${output}.js`]);
}

const dist = path.join(APP, 'dist');
rmSync(dist, { recursive: true, force: true });
mkdirSync(dist);
for (const platform of ['ios', 'android']) {
  const output = path.join(dist, platform);
  bundle(platform, output);
  refuseTooling(output);
  compile(output);
}
