import { execFile } from 'node:child_process';

export interface ProbeRun {
  status: number;
  stdout: string;
  stderr: string;
}

/** Runs `npm run -s probe` as a user would, in English and UTC unless `env` says otherwise. */
export function probe(args: string[], env: Record<string, string | undefined>): Promise<ProbeRun> {
  const options = { env: { ...process.env, LC_ALL: 'en_US.UTF-8', TZ: 'UTC', ...env } };
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', 'probe', '--', ...args], options, (error, stdout, stderr) => {
      resolve({ status: Number(error?.code ?? 0), stdout, stderr });
    });
  });
}
