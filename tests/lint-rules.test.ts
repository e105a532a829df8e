import { readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ESLint } from 'eslint';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { temporaryProject } from './temporary-project';

// The import rules act only on files that exist, so the real configuration gets a small tree.
const MODULES = [
  'app/index',
  'components/dashboard/part',
  'components/settings/part',
  'components/ui/part',
  'hooks/part',
  'stores/part',
  'lib/storage/part',
  'lib/sources/first/part',
  'lib/sources/second/part',
  'lib/sources/kit/part',
  'lib/sources/google/part',
];

const project = temporaryProject({
  ...Object.fromEntries(MODULES.map((name) => [`${name}.ts`, 'export const part = 1;'])),
  'eslint.config.js': readFileSync('eslint.config.js'),
  'tsconfig.json': readFileSync('tsconfig.json'),
});
symlinkSync(path.resolve('node_modules'), path.join(project.root, 'node_modules'), 'junction');

const eslint = new ESLint({ cwd: project.root });

async function brokenRules(filePath, code) {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.map(({ ruleId, message }) => ruleId ?? message);
}

const value = (expression) => `export const value = ${expression};`;
const uses = (name) => `import '${name}';`;

beforeAll(() => brokenRules('lib/warm-up.ts', ''), 120_000);
afterAll(project.remove);

const PATHS = 'import/no-restricted-paths';
const IMPORTS = 'no-restricted-imports';
const PROPERTIES = 'no-restricted-properties';
const SYNTAX = 'no-restricted-syntax';

it.each([
  ['lib/a.ts', 'export let a: any;', '@typescript-eslint/no-explicit-any'],
  ['scripts/a.ts', 'export function a() {}', '@typescript-eslint/explicit-module-boundary-types'],
  ['components/ui/A.tsx', 'export default 1;', 'import/no-default-export'],
  ['tests/a.test.ts', 'export var a = 1;', 'no-var'],

  ['lib/a.ts', uses('@/stores/part'), PATHS],
  ['stores/a.ts', uses('../hooks/part'), PATHS],
  ['hooks/a.ts', value("import('@/components/ui/part')"), PATHS],
  ['components/ui/A.tsx', uses('@/app/index'), PATHS],
  ['modules/a/index.ts', uses('@/lib/storage/part'), PATHS],
  ['components/dashboard/A.tsx', uses('../settings/part'), PATHS],
  ['components/ui/A.tsx', uses('@/components/settings/part'), PATHS],
  ['lib/sources/first/a.ts', uses('../second/part'), PATHS],
  ['lib/sources/kit/a.ts', uses('../first/part'), PATHS],

  ['lib/totals/a.ts', uses('@/lib/storage/part'), PATHS],
  ['lib/theme/a.ts', uses('react'), IMPORTS],
  ['lib/calendar/a.ts', uses('date-fns/isToday'), IMPORTS],
  ['lib/calendar/a.ts', value('Date.now()'), SYNTAX],
  ['lib/money/a.ts', value('new Date()'), SYNTAX],
  ['lib/totals/a.ts', value('fetch'), 'no-restricted-globals'],

  ['stores/a.ts', uses('@react-native-async-storage/async-storage'), IMPORTS],
  ['lib/storage/a.ts', uses('expo-secure-store'), IMPORTS],
  ['lib/money/a.ts', uses('axios'), IMPORTS],
  ['lib/http/a.ts', uses('expo-network'), IMPORTS],
  ['app/a.tsx', uses('lucide-react-native'), IMPORTS],
  ['lib/calendar/a.ts', uses('date-fns'), IMPORTS],
  ['app/a.tsx', value("import('react-native-gifted-charts')"), SYNTAX],

  ['lib/money/a.ts', value('new Intl.PluralRules()'), PROPERTIES],
  ['lib/a.ts', value('new Intl.NumberFormat().formatToParts(1)'), PROPERTIES],
  ['hooks/a.ts', value('[2, 1].toSorted()'), PROPERTIES],
  ['lib/a.ts', value('Object.groupBy([], String)'), PROPERTIES],
  ['lib/money/a.ts', value("{ notation: 'compact' }"), SYNTAX],
  ['lib/a.ts', value("{ currencyDisplay: 'narrowSymbol' }"), SYNTAX],
  ['app/a.tsx', value('(1).toLocaleString()'), SYNTAX],
  ['lib/a.ts', value('new Map().keys().map(String)'), SYNTAX],
])('in %s, refuses %s', async (file, code, rule) => {
  expect(await brokenRules(file, code)).toEqual([rule]);
});

it.each([
  ['app/a.tsx', 'export default 1;'],
  ['app/a.tsx', uses('@/components/dashboard/part')],
  ['components/dashboard/A.tsx', uses('@/components/ui/part')],
  ['components/ui/A.tsx', "export type { LucideIcon } from 'lucide-react-native';"],
  ['lib/sources/first/a.ts', uses('../kit/part') + uses('../google/part')],
  ['lib/sources/registry.ts', uses('./first/part') + uses('./second/part')],
  ['lib/http/a.ts', uses('axios')],
  ['lib/calendar/a.ts', uses('date-fns/addDays') + value('new Date(0)')],
  ['lib/sync/a.ts', value('Date.now()')],
  ['lib/a.ts', value('Object.keys({}).map(String)')],
  ['scripts/a.ts', value('[2, 1].toSorted()')],
  ['lib/a.test.ts', 'export function a(b: any) {}'],
])('in %s, allows %s', async (file, code) => {
  expect(await brokenRules(file, code)).toEqual([]);
});
