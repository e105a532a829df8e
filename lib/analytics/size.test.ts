import { build } from 'esbuild';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';

const ENTRIES = ['lib/{analytics,consent}/*.ts', 'lib/runtime/{privacy,tracked-actions,hosts}.ts'];
const OWN = /^(\.|@\/lib\/(analytics|consent)\/)/;

test('consent and analytics add under 15 KB, minified', async ({ annotate }) => {
  const files = globSync(ENTRIES, { ignore: ['**/*.test*', '**/*.web.ts'] });
  const { outputFiles } = await build({
    stdin: {
      contents: files.map((file) => `export * from './${file}';`).join(''),
      resolveDir: '.',
    },
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'leave out what the app has anyway',
        setup: (it) =>
          it.onResolve({ filter: /./ }, ({ path }) => (OWN.test(path) ? null : { external: true })),
      },
    ],
  });
  const [{ contents, text }] = outputFiles;
  await annotate(`${contents.length} bytes`);
  expect(text).toMatch(/resourceLogs/);
  expect(contents.length).toBeLessThan(15_000);
});
