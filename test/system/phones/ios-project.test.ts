import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { expect, test } from 'vitest';
import { APP, findFiles, read } from './projects';

const { objects } = parseProject(read('ios/Waxwing.xcodeproj/project.pbxproj'));
const info = plist.parse(read('ios/Waxwing/Info.plist'));

const objectOfKind = (isa) => Object.values(objects).find((object) => object.isa === isa);

function locate(id) {
  const parent = Object.keys(objects).find((key) => objects[key].children?.includes(id));
  return path.join(parent ? locate(parent) : `${APP}/ios`, objects[id].path ?? '');
}

const filesOfPhase = (isa) => objectOfKind(isa).files.map((id) => locate(objects[id].fileRef));
const resources = filesOfPhase('PBXResourcesBuildPhase');

test('the project compiles exactly the sources on disk', () => {
  const onDisk = findFiles('ios/Waxwing', '**/*.{swift,m,mm}');
  expect(filesOfPhase('PBXSourcesBuildPhase').sort()).toEqual(onDisk.sort());
});

test('the project ships the privacy manifest, launch screen, images, strings, fonts and tone', () => {
  expect(resources.filter((file) => !existsSync(file))).toEqual([]);
  expect(resources.map((file) => path.basename(file)).sort()).toEqual(
    [
      ...info.UIAppFonts,
      'Images.xcassets',
      'incallmanager_ringback.mp3',
      'InfoPlist.xcstrings',
      'LaunchScreen.storyboard',
      'Localizable.xcstrings',
      'PrivacyInfo.xcprivacy',
    ].sort(),
  );
});

test('each font that the theme names is the PostScript name of a shipped file', () => {
  const fonts = resources.filter((file) => file.endsWith('.ttf')).map((file) => readFileSync(file));
  const names = read('src/theme/tokens.ts').match(/BricolageGrotesque-\w+/g);
  const isShipped = (name) =>
    fonts.some((font) => font.includes(Buffer.from(name, 'utf16le').swap16()));
  expect(names.filter((name) => !isShipped(name))).toEqual([]);
});

test('the asset catalogue holds each image that it lists', () => {
  const images = findFiles('ios/Waxwing/Images.xcassets', '**/Contents.json').flatMap((file) =>
    (JSON.parse(read(file)).images ?? []).map(({ filename }) => path.join(file, '..', filename)),
  );
  expect(images.sort()).toEqual(findFiles('ios/Waxwing/Images.xcassets', '**/*.{png,svg}').sort());
});

test("both configurations carry the app's id and version", () => {
  const { buildConfigurations } = objects[objectOfKind('PBXNativeTarget').buildConfigurationList];
  const expected = {
    PRODUCT_BUNDLE_IDENTIFIER: 'app.waxwing',
    MARKETING_VERSION: JSON.parse(read('package.json')).version,
  };
  expect(buildConfigurations.map((id) => objects[id].buildSettings)).toMatchObject([
    expected,
    expected,
  ]);
});

test('the app opens waxwing:// links', () => {
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['waxwing'] }]);
});

test('only a debug build is given an exception from TLS', () => {
  const { shellScript } = Object.values(objects).find((phase) =>
    phase.shellScript?.includes('NSAppTransportSecurity'),
  );
  const editsFor = (CONFIGURATION) =>
    execFileSync('/bin/sh', ['-c', `plutil() { echo "$@"; }\n${shellScript}`], {
      env: { CONFIGURATION },
      encoding: 'utf8',
    });
  expect(info.NSAppTransportSecurity).toBeUndefined();
  expect(editsFor('Release')).toBe('');
  expect(editsFor('Debug')).toContain('{"NSAllowsLocalNetworking":true}');
});
