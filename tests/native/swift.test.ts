import { expect, test } from 'vitest';

import { withSwift } from './run';

test("the Swift unit tests and the link's simulation pass", async () => {
  const output = await withSwift(['swift', 'test', '--skip-build']);
  expect(output).toMatch(/testAThousandHistories\W* passed/);
});
