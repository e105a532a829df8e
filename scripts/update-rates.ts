import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT } from './paths';
import { type DayRates, readDayRates } from './rates/day-rates';
import { formatTable } from './rates/format-table';
import { downloadDollarRates, newestVersions } from './rates/published-rates';
import { runCommand } from './run-command';

/** A sync reaches back 35 days; the rest is margin. */
const DAYS = 40;
const TABLE = 'lib/rates/bundled-rates.json';

runCommand(async () => {
  const days: DayRates[] = [];
  for (const version of await newestVersions(DAYS)) {
    const day = readDayRates(await downloadDollarRates(version));
    console.log(`${day.date}: ${Object.keys(day.rates).length} currencies`);
    days.push(day);
  }
  // Replaced last and in one step, so that any failure leaves the old table whole.
  const file = path.join(PROJECT_ROOT, TABLE);
  await writeFile(`${file}.new`, formatTable(days));
  await rename(`${file}.new`, file);
  console.log(`Wrote ${TABLE}`);
});
