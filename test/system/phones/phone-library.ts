import { readFileSync } from 'node:fs';
import { createRequire, isBuiltin } from 'node:module';
import { compileFunction } from 'node:vm';

type Require = (name: string) => unknown;

/** Runs a device library's own JavaScript on Node, with `natives` as what it finds on a phone. */
export function loadPhoneLibrary(library: string, natives: Record<string, unknown>) {
  const loaded = new Map<string, { exports: unknown }>();

  function run(file: string) {
    const known = loaded.get(file);
    if (known) return known.exports;
    const module = { exports: {} };
    loaded.set(file, module);
    const body = compileFunction(readFileSync(file, 'utf8'), ['module', 'exports', 'require'], {
      filename: file,
    });
    Reflect.apply(body, module.exports, [module, module.exports, requireFrom(file)]);
    return module.exports;
  }

  function requireFrom(file: string): Require {
    const require = createRequire(file);
    return (name): unknown =>
      natives[name] ?? (isBuiltin(name) ? require(name) : run(require.resolve(name)));
  }

  return requireFrom(import.meta.url)(library);
}
