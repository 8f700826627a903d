import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { globSync } from 'tinyglobby';

export const APP = path.resolve(import.meta.dirname, '../../../apps/mobile');

export interface LinkedLibrary {
  name: string;
  root: string;
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null };
}

interface Autolinking {
  dependencies: Record<string, LinkedLibrary>;
  project: unknown;
}

export const read = (file: string) => readFileSync(path.resolve(APP, file), 'utf8');

export const findFiles = (folder: string, pattern: string) =>
  globSync(pattern, { cwd: path.resolve(APP, folder), absolute: true, ignore: ['node_modules'] });

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Every element becomes a list, and attributes lose their `android:` or `tools:` prefix. */
export const parseXml = (text: string): unknown => xmlParser.parse(text);

export function runCli(...words: string[]) {
  const cli = path.join(APP, '../../node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...words], { cwd: APP, encoding: 'utf8' });
}

/** What CocoaPods and Gradle are told to link. */
export const autolink = () => JSON.parse(runCli('config')) as Autolinking;

/** The text of a library's Android manifests, with those inside the archives that it ships. */
export function manifestsOf({ root }: LinkedLibrary) {
  const packed = findFiles(root, '**/*.aar').flatMap((archive) =>
    Object.values(
      unzipSync(readFileSync(archive), { filter: ({ name }) => name === 'AndroidManifest.xml' }),
    ),
  );
  return [
    ...findFiles(root, '**/AndroidManifest*.xml').map(read),
    ...packed.map((bytes) => strFromU8(bytes)),
  ];
}
