import { execFile } from 'node:child_process';

export interface ProbeRun {
  status: number;
  stdout: string;
  stderr: string;
}

export const THROUGH_NPM = ['npm', 'run', '-s', 'probe', '--'];

/** The same program without npm, which is slow to start and may begin an install. */
const DIRECTLY = [process.execPath, '--import', 'tsx', 'scripts/cli.ts', 'probe'];

/** Runs the probe as a process of its own, in English and UTC unless `env` says otherwise. */
export function probe(
  args: string[],
  env: object,
  [program, ...command] = DIRECTLY
): Promise<ProbeRun> {
  const options = { env: { ...process.env, LC_ALL: 'en_US.UTF-8', TZ: 'UTC', ...env } };
  return new Promise((resolve) => {
    execFile(program, [...command, ...args], options, (error, stdout, stderr) => {
      resolve({ status: Number(error?.code ?? 0), stdout, stderr });
    });
  });
}
