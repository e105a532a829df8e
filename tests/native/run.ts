import { spawn } from 'node:child_process';
import path from 'node:path';

import { PROJECT_ROOT } from '../../scripts/paths';

/** Resolves to standard output. A failure rejects with all that the command printed. */
export function run(command: string, args: string[], { input = '', ...options } = {}) {
  return new Promise<string>((resolve, reject) => {
    const child = spawn(command, args, { cwd: PROJECT_ROOT, ...options });
    let output = '';
    let errors = '';
    child.stdout.setEncoding('utf8').on('data', (text) => (output += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (errors += text));
    child.on('error', reject).on('close', (status) => {
      if (status === 0) resolve(output);
      else reject(new Error(`${args.slice(0, 3).join(' ')} failed:\n${output}${errors}`));
    });
    // A command that ends without reading its input is reported by its status.
    child.stdin.on('error', () => undefined).end(input);
  });
}

export const withSwift = (args: string[], input = '') =>
  run(path.join(PROJECT_ROOT, 'scripts/native/with-swift.sh'), args, { input });
