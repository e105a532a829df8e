import { fileURLToPath } from 'node:url';

import { defaultExclude, defineConfig } from 'vitest/config';

// `--mode recorded` runs the tests that read provider replies kept outside the repository.
export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)).slice(0, -1) } },
  test: {
    testTimeout: 30_000,
    ...(mode === 'recorded'
      ? { include: ['tests/recorded/**/*.test.ts'] }
      : {
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, 'tests/{screens,browser,recorded}/**'],
        }),
  },
}));
