import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  declaredSelectors,
  faultyLines,
  javaAbstractMethods,
  kotlinOverrides,
  parseSource,
  sentMessages,
  swiftSelectors,
} from './native-syntax';
import { findFiles, read, runCli } from './projects';

const SOURCES = {
  Kotlin: findFiles('android/app/src', '**/*.kt'),
  Swift: findFiles('ios/Waxwing', '**/*.swift'),
};
const bridges = findFiles('ios/Waxwing', '**/*.mm').map(read);
const specs = findFiles('src/native/specs', '*.ts').map((file) => path.parse(file).name);

function expectAllAmong(wanted, present) {
  expect(wanted).not.toEqual([]);
  expect(wanted.filter((each) => !present.includes(each))).toEqual([]);
}

test.each(Object.entries(SOURCES))('every %s file parses, and no damaged one does', (_, files) => {
  expect(files).not.toEqual([]);
  for (const file of files) {
    expect(faultyLines(parseSource(file)), file).toEqual([]);
    expect(faultyLines(parseSource(file, read(file).replace('{', ''))), file).not.toEqual([]);
  }
});

test('Swift declares every method that Objective-C++ passes a call to', () => {
  const declared = SOURCES.Swift.flatMap((file) =>
    swiftSelectors(file).map((selector) => `${path.parse(file).name} ${selector}`),
  );
  expectAllAmong(bridges.flatMap(sentMessages), declared);
});

describe('codegen succeeds for the app and its libraries, and', () => {
  let output;
  const generated = (pattern) => findFiles(output, pattern)[0];

  beforeAll(() => {
    output = mkdtempSync(path.join(tmpdir(), 'waxwing-codegen-'));
    runCli('codegen', '--platform=all', `--outputPath=${output}`);
    return () => rmSync(output, { recursive: true });
  });

  test.each(specs.filter((spec) => !spec.endsWith('IOS')))(
    'Android implements and registers %s',
    (spec) => {
      const module = SOURCES.Kotlin.find((file) => read(file).includes(`${spec}Spec(`));
      expectAllAmong(
        javaAbstractMethods(generated(`**/${spec}Spec.java`)),
        kotlinOverrides(module),
      );
      expect(read('android/app/src/main/java/app/waxwing/WaxwingPackage.kt')).toContain(
        `${spec}Spec.NAME to ::${path.parse(module).name}`,
      );
    },
  );

  test.each(specs.filter((spec) => !spec.endsWith('Android')))(
    'iOS implements and registers %s',
    (spec) => {
      const header = read(generated('**/ios/**/WaxwingSpecs.h'));
      const [protocol] = new RegExp(`@protocol ${spec}Spec .*?@end`, 's').exec(header);
      const bridge = bridges.find((text) => text.includes(`<${spec}Spec`));
      expectAllAmong(declaredSelectors(protocol), declaredSelectors(bridge));

      const [, className] = /@implementation (\w+)/.exec(bridge);
      const [, moduleName] = /getEnforcing<Spec>\('(\w+)'/.exec(
        read(`src/native/specs/${spec}.ts`),
      );
      expect(read(generated('**/RCTModuleProviders.mm'))).toContain(
        `@"${moduleName}": @"${className}"`,
      );
    },
  );
});
