import { fileURLToPath } from 'node:url';

import { defaultExclude, defineConfig, type TestUserConfig } from 'vitest/config';

const USUAL: TestUserConfig = {
  include: ['**/*.test.ts'],
  exclude: [...defaultExclude, 'tests/{screens,browser,recorded,native,package}/**'],
};

/** Suites that need more than Node, chosen with `--mode`. */
const MODES: Record<string, TestUserConfig> = {
  // These read provider replies kept outside the repository.
  recorded: { include: ['tests/recorded/**/*.test.ts'] },
  package: { include: ['tests/package/**/*.test.ts'], hookTimeout: 1_200_000 },
  native: {
    include: ['tests/native/**/*.test.ts'],
    globalSetup: 'tests/native/build-swift.ts',
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
};

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)).slice(0, -1) } },
  test: { testTimeout: 30_000, ...(MODES[mode] ?? USUAL) },
}));
