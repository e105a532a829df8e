import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT } from '../paths';

interface ExportOptions {
  readonly platform: 'web' | 'ios' | 'android';
  /** Emptied first. */
  readonly directory: string;
  readonly flags?: readonly string[];
  readonly env?: Readonly<Record<string, string>>;
}

export function expoExport({ platform, directory, flags = [], env }: ExportOptions): void {
  const { status } = spawnSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '-p',
      platform,
      '--output-dir',
      directory,
      ...flags,
    ],
    {
      cwd: PROJECT_ROOT,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    }
  );
  if (status !== 0) throw new Error(`The ${platform} export failed.`);
}
