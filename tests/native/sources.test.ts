import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { globSync } from 'tinyglobby';
import { describe, expect, test } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';

import { PALETTES } from '@/lib/theme/tokens';
import { PROJECT_ROOT } from '@/scripts/paths';

import { withSwift } from './run';

const read = (file: string) => readFileSync(path.join(PROJECT_ROOT, file), 'utf8');
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((it) => it[1]);

function find(pattern: string) {
  const files = globSync(pattern, { cwd: PROJECT_ROOT });
  if (files.length === 0) throw new Error(`Nothing matches ${pattern}`);
  return files;
}

const SHIPPED = [...find('targets/**/*.swift'), ...find('modules/**/*.swift')];
const ALL = [...SHIPPED, ...find('tests/native/**/*.swift'), 'Package.swift'];

describe('Swift', () => {
  const PARSE = ['swiftc', '-frontend', '-parse', '-parse-as-library'];
  const LINT = ['swift', 'format', 'lint', '--strict'];

  test('every shipped file parses, and a broken one would not', async () => {
    await expect(withSwift([...PARSE, ...SHIPPED])).resolves.toBe('');
    writeFileSync(path.join(PROJECT_ROOT, '.build/Open.swift'), 'struct Open {');
    const withBroken = withSwift([...PARSE, ...SHIPPED, '.build/Open.swift']);
    await expect(withBroken).rejects.toThrow(/Open.swift:1:/);
  });

  test("every file passes swift-format's lint, and an untidy one would not", async () => {
    await expect(withSwift([...LINT, ...ALL])).resolves.toBe('');
    await expect(withSwift(LINT, 'let a = 1;\n')).rejects.toThrow('DoNotUseSemicolons');
  });

  // Int has 32 bits on most watches, which no test on a 64-bit machine would show.
  test('no shipped file names or infers a narrow integer', () => {
    const narrow = /(\bU?Int(8|16|32)?\b|\bintValue\b|\b(let|var) \w+ = -?\d[\d_]*\b(?!\.))/g;
    const narrowIn = (code: string) => matches(code.replace(/\/\/.*/g, ''), narrow);
    expect(SHIPPED.filter((file) => narrowIn(read(file)).length > 0)).toEqual([]);
    expect(narrowIn('let a: Int\nlet b = 30 * 60\nlet c: Int64 = 1\nlet d = 0.5')).toHaveLength(2);
  });

  test('every colour is one of the theme', () => {
    const names = SHIPPED.flatMap((file) => matches(read(file), /\bColor\(([^)]*)\)/g));
    expect(names).not.toEqual([]);
    expect(names.filter((name) => !(JSON.parse(name) in PALETTES.light))).toEqual([]);
  });
});

test('every Kotlin file parses, and a broken one would not', async () => {
  await Parser.init();
  const grammar = '@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm';
  const kotlin = await Language.load(createRequire(import.meta.url).resolve(grammar));
  const parser = new Parser().setLanguage(kotlin);
  const isBroken = (code: string) => parser.parse(code).rootNode.hasError;
  expect(find('modules/**/*.kt').filter((file) => isBroken(read(file)))).toEqual([]);
  expect(isBroken('class Open { fun close( }')).toBe(true);
});

// A name that JavaScript calls and the native side lacks would only fail on a phone.
test.each([
  ['snapshot-link', 'ios/*Module.swift'],
  ['store-billing', 'ios/*Module.swift'],
  ['store-billing', 'android/**/*Module.kt'],
])('%s: %s defines what index.ts declares', (module, pattern) => {
  const declared = read(`modules/${module}/index.ts`);
  const native = read(find(`modules/${module}/${pattern}`)[0]);
  expect(matches(native, /\bName\("(\w+)"/g)).toEqual(matches(declared, /Module>\('(\w+)'/g));
  expect(matches(native, /AsyncFunction\("(\w+)"/g).sort()).toEqual(
    matches(declared, /^ {2}(\w+)\(.*\): Promise</gm).sort()
  );
  const events = matches(declared, /'(on[A-Z]\w+)'/g);
  expect(JSON.parse(`[${matches(native, /\bEvents\((.*)\)/g)}]`)).toEqual(events);
  expect(matches(native, /sendEvent\("(\w+)"/g)).toEqual(events);
});
