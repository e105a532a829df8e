import { exec } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import * as v from 'valibot';

const PACKAGE = '@fawazahmed0/currency-api';
const DAILY_VERSION = /^\d{4}\.\d{1,2}\.\d{1,2}$/;

// Through a shell, where npm is a batch file on Windows. Every word in a command is checked first.
const run = promisify(exec);

/** The package publishes one version a day, named by its date. Oldest first. */
export async function newestVersions(count: number): Promise<string[]> {
  const { stdout } = await run(`npm view ${PACKAGE} versions --json`);
  return v
    .parse(v.array(v.string()), JSON.parse(stdout))
    .filter((version) => DAILY_VERSION.test(version))
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .slice(-count);
}

/** The text of one version's rates against the dollar. The package is unpacked, never installed. */
export async function downloadDollarRates(version: string): Promise<string> {
  const cwd = await mkdtemp(path.join(tmpdir(), 'rates-'));
  try {
    await run(`npm pack ${PACKAGE}@${version} --loglevel error`, { cwd });
    const tarball = `fawazahmed0-currency-api-${version}.tgz`;
    return (await run(`tar -xzOf ${tarball} package/v1/currencies/usd.min.json`, { cwd })).stdout;
  } finally {
    await rm(cwd, { recursive: true });
  }
}
