import { withSwift } from './run';

/** Runs once, before any test. Without Swift it stops the whole run. */
export async function setup() {
  await withSwift(['swift', 'build', '--build-tests']);
}
