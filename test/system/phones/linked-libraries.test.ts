import { beforeAll, describe, expect, test } from 'vitest';
import { autolink, findFiles, manifestsOf, parseXml, read } from './projects';

const appManifest = read('android/app/src/main/AndroidManifest.xml');
let linking;
let libraries;
let libraryManifests;

beforeAll(() => {
  linking = autolink();
  libraries = Object.values(linking.dependencies);
  libraryManifests = libraries.flatMap(manifestsOf);
});

function permissionsIn(text) {
  const [manifest] = parseXml(text).manifest;
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

const filesMatching = (files, pattern) => files.filter((file) => pattern.test(read(file)));

test('autolinking finds both projects and links every native dependency on both', () => {
  expect(linking.project).toMatchObject({
    android: { packageName: 'app.waxwing', applicationId: 'app.waxwing' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Waxwing\./) } },
  });
  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
    (name) =>
      name !== 'react-native' && findFiles(`../../node_modules/${name}`, '*.podspec').length > 0,
  );
  const linked = libraries.filter(({ platforms }) => platforms.ios && platforms.android);
  expect(native).toContain('react-native-sqlite-storage');
  expect(linked.map(({ name }) => name).sort()).toEqual(native.sort());
});

describe('acceptance 5: neither contacts nor location can be requested', () => {
  test('no Android manifest declares them', () => {
    const names = [appManifest, ...libraryManifests].flatMap(permissionsIn).map(({ name }) => name);
    expect(names).toContain('android.permission.INTERNET');
    expect(names.filter((name) => /CONTACTS|ACCOUNTS|PROFILE|LOCATION/.test(name))).toEqual([]);
  });

  test('no property list holds the usage string that iOS needs in order to ask', () => {
    const folders = ['ios/Waxwing', ...libraries.map(({ root }) => root)];
    const lists = folders.flatMap((folder) => findFiles(folder, '**/*.plist'));
    expect(filesMatching(lists, /NSCameraUsageDescription/)).not.toEqual([]);
    expect(filesMatching(lists, /NS(Contacts|Location)\w*UsageDescription/)).toEqual([]);
  });

  test('no compiled iOS source imports their frameworks', () => {
    const handlers = read('ios/Podfile')
      .match(/setup_permissions\(\[(.*?)\]/s)[1]
      .match(/\w+/g);
    const folders = libraries.flatMap(({ name, root }) =>
      name === 'react-native-permissions' ? handlers.map((one) => `${root}/ios/${one}`) : root,
    );
    const sources = ['ios/Waxwing', ...folders].flatMap((folder) =>
      findFiles(folder, '**/*.{h,m,mm,swift}'),
    );
    expect(filesMatching(sources, /import\s+<?AVFoundation/)).not.toEqual([]);
    expect(filesMatching(sources, /import\s+<?(Contacts|AddressBook|CoreLocation)/)).toEqual([]);
  });
});

test("the app's manifest claims or removes each permission that a library would merge in", () => {
  const decided = permissionsIn(appManifest).map(({ name }) => name);
  const merged = libraryManifests.flatMap(permissionsIn).map(({ name }) => name);
  // Only the archive inside notifee asks for this one.
  expect(merged).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  expect(merged.filter((name) => !decided.includes(name))).toEqual([]);
});
