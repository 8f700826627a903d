import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { read } from './projects';

registerDynamicLanguage({ kt: kotlin, swift });

export const parseSource = (file: string, text = read(file)) =>
  parse(path.extname(file).slice(1), text).root();

const childrenOf = (node: SgNode, kind: string) =>
  node.children().filter((child) => child.kind() === kind);

const nameOf = (node: SgNode) => childrenOf(node, 'simple_identifier')[0]?.text() ?? '';

/** The parser marks what it cannot read, and makes up an empty token for one that is missing. */
export function faultyLines(node: SgNode): number[] {
  const isFaulty = node.kind() === 'ERROR' || node.text() === '';
  return isFaulty ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

const functionsIn = (file: string, modifier: string) =>
  parseSource(file).findAll({
    rule: { kind: 'function_declaration', has: { kind: 'modifiers', regex: modifier } },
  });

/** Kotlin's `Boolean` is Java's `boolean`, so case is dropped from the types. */
const signature = (name: string, types: (string | undefined)[]) =>
  `${name}(${types.join().toLowerCase()})`;

export const kotlinOverrides = (file: string) =>
  functionsIn(file, 'override').map((method) => {
    const parameters = childrenOf(method, 'function_value_parameters').flatMap((list) =>
      childrenOf(list, 'parameter'),
    );
    return signature(
      nameOf(method),
      parameters.map((parameter) => parameter.text().split(': ')[1]),
    );
  });

export const javaAbstractMethods = (file: string) =>
  [...read(file).matchAll(/public abstract \w+ (\w+)\((.*)\);/g)].map(([, name = '', list = '']) =>
    signature(
      name,
      list.split(', ').map((parameter) => parameter.split(' ')[0]),
    ),
  );

/** The names by which Objective-C knows a file's public functions, whose first label is `_`. */
export const swiftSelectors = (file: string) =>
  functionsIn(file, 'public').map((method) => {
    const labels = childrenOf(method, 'parameter').map((parameter) => `${nameOf(parameter)}:`);
    return nameOf(method) + labels.join('').replace(/^_/, '');
  });

/** Reads to the bracket that closes the text, passing over whatever is nested in it. */
function selectorAtStartOf(text: string) {
  let depth = 0;
  let outermost = '';
  for (const character of text) {
    if ('([{'.includes(character)) depth++;
    else if (')]}'.includes(character)) depth--;
    else if (depth === 0) outermost += character;
    if (depth < 0) break;
  }
  return outermost.match(/\w+:/g)?.join('') ?? outermost.trim();
}

export const declaredSelectors = (objectiveC: string) =>
  (objectiveC.match(/(?<=^- )[^;{]+/gm) ?? []).map(selectorAtStartOf);

/** Each message to a class's shared instance, or to an instance variable, as `Class selector`. */
export const sentMessages = (objectiveC: string) =>
  [...objectiveC.matchAll(/\[(?:(\w+)\.shared|(_\w+)) /g)].map((match) => {
    const [opening, named, variable = ''] = match;
    const receiver = named ?? new RegExp(`(\\w+) \\*${variable};`).exec(objectiveC)?.[1] ?? '';
    return `${receiver} ${selectorAtStartOf(objectiveC.slice(match.index + opening.length))}`;
  });
