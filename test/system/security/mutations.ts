import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

/** One value inside an input, and the way to get that input with another in its place. */
interface Place {
  value: unknown;
  swap: (other: unknown) => unknown;
}

const POISON = JSON.parse('{"__proto__":{"polluted":true},"toString":0,"toJSON":0}') as object;

const isList = (value: unknown): value is unknown[] => Array.isArray(value);

/** Values of the same type that PostgreSQL, a parser or a lookup table may choke on. */
function awkwardLike(value: unknown): unknown[] {
  if (typeof value === 'string') return [`${value}\0`, `${value}\ud800`, '__proto__'];
  if (typeof value === 'number') return [-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300];
  if (typeof value === 'boolean') return [!value];
  return isList(value) ? [[], [...value, ...value]] : [null];
}

function partsOf(whole: unknown): Place[] {
  if (isList(whole))
    return whole.slice(0, 1).map((value) => ({ value, swap: (other) => whole.with(0, other) }));
  if (!isPlainObject(whole)) return [];
  return Object.entries<unknown>(whole).map(([key, value]) => ({
    value,
    swap: (other) => ({ ...whole, [key]: other }),
  }));
}

const placesIn = (whole: unknown): Place[] =>
  partsOf(whole).flatMap((part) => [
    part,
    ...placesIn(part.value).map(({ value, swap }): Place => ({
      value,
      swap: (other) => part.swap(swap(other)),
    })),
  ]);

/** Copies of a good input that are each wrong in one place, so that they get past other checks. */
export function mutationsOf(input: object, seed: number) {
  const places = placesIn(input);
  const anyJson = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
  const random = fc.sample(anyJson, { seed, numRuns: places.length });
  const mutations = places.flatMap(({ value, swap }, index) =>
    [random[index], ...awkwardLike(value)].map(swap),
  );
  return [...mutations, { ...input, ...POISON }];
}
