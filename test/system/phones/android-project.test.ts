import path from 'node:path';
import { expect, test } from 'vitest';
import { findFiles, parseXml, read } from './projects';

const MAIN = 'android/app/src/main';
const [application] = parseXml(read(`${MAIN}/AndroidManifest.xml`)).manifest[0].application;

function resourcesIn(file) {
  const [kind] = path.basename(path.dirname(file)).split('-');
  if (kind !== 'values') return `@${kind}/${path.parse(file).name}`;
  return Object.entries(parseXml(read(file)).resources[0]).flatMap(([tag, values]) =>
    values.map(({ name }) => `@${tag}/${name}`),
  );
}

test('every resource that is referred to exists', () => {
  const defined = findFiles(`${MAIN}/res`, '*/*').flatMap(resourcesIn);
  const referred = findFiles(MAIN, '**/*.xml').flatMap(
    (file) => read(file).match(/@\w+\/[\w.]+/g) ?? [],
  );
  expect(referred).toContain('@mipmap/ic_launcher');
  expect(referred.filter((name) => !defined.includes(name))).toEqual([]);
});

test('every class of ours that the manifest names exists', () => {
  const ours = [application, ...application.activity, ...application.service]
    .filter(({ name }) => name.startsWith('.'))
    .map(({ name }) => `${name.slice(1).replaceAll('.', '/')}.kt`);
  expect(ours).toContain('calls/CallActivity.kt');
  expect(ours.flatMap((file) => findFiles(`${MAIN}/java/app/waxwing`, file))).toHaveLength(
    ours.length,
  );
});

test.each(['cloud-backup', 'device-transfer'])('nothing leaves the phone by %s', (route) => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [rules] = parseXml(read(`${MAIN}/res/xml/data_extraction_rules.xml`))[
    'data-extraction-rules'
  ];
  const everything = ['root', 'file', 'database', 'sharedpref', 'external'];
  expect(rules[route]).toEqual([{ exclude: everything.map((domain) => ({ domain, path: '.' })) }]);
});

test('the app opens waxwing:// links', () => {
  const filters = application.activity.flatMap((activity) => activity['intent-filter'] ?? []);
  expect(filters.flatMap(({ data }) => data ?? [])).toEqual([{ scheme: 'waxwing' }]);
});
