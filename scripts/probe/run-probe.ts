import { sleep } from '@/lib/clock/clock';
import { DraftProblem } from '@/lib/connections/draft';
import { toFault } from '@/lib/faults/fault';
import { sendWithAxios } from '@/lib/http/axios-transport';
import type { Overview } from '@/lib/overview/overview';
import { createRuntime } from '@/lib/runtime/create-runtime';

import { terminalEdges } from '../terminal-edges';
import { type ProbeOptions, readOptions, USAGE } from './options';
import { jsonReport, remarks, textReport } from './report';
import { UsageError } from './usage-error';

/** The app's own "Test connection", with storage that lasts only as long as the process. */
async function syncOnce(options: ProbeOptions): Promise<Overview> {
  const { origin, now, timeZone } = options;
  const runtime = createRuntime({
    ...terminalEdges(),
    transport(request) {
      const url = origin ? request.url.replace(/^https:\/\/[^/]+/, origin) : request.url;
      return sendWithAxios({ ...request, url }, 'node');
    },
    clock: { now: () => now ?? Date.now(), timeZone: () => timeZone, sleep },
    bundledRates: options.rates,
    google: options.googleClientId ? { id: options.googleClientId, signIn: null } : null,
  });
  await runtime.open();
  await runtime.setDisplayCurrency(options.currency);
  const draft = { secret: options.secret, accountRef: options.account, label: '' };
  await runtime.addConnection(options.type, draft);
  return runtime.overview();
}

function messageOf(error: unknown): string {
  if (error instanceof UsageError) return error.message;
  if (!(error instanceof DraftProblem)) return toFault(error).message;
  return `${error.field === 'secret' ? 'SOURCE_SECRET' : '--account'}: ${error.message}`;
}

/** A provider's words must not be able to steer the terminal. */
function printable(text: string): string {
  return text.replace(/[^\P{Cc}\n]/gu, '');
}

/** Resolves to the exit status. */
export async function runProbe(args: string[]): Promise<number> {
  if (args.includes('--help') || args.includes('-h')) {
    console.log(USAGE);
    return 0;
  }
  const wantsJson = args.includes('--json');
  let currency: string | null = null;
  try {
    const options = readOptions(args);
    ({ currency } = options);
    const overview = await syncOnce(options);
    if (wantsJson) {
      console.log(jsonReport(currency, { overview }));
      remarks(overview, options.locale).forEach((line) => console.error(printable(line)));
    } else console.log(printable(textReport(overview, options.locale)));
    return 0;
  } catch (error) {
    if (wantsJson) console.log(jsonReport(currency, { error: messageOf(error) }));
    else console.error(printable(messageOf(error)));
    if (error instanceof UsageError) console.error('Run the probe with --help for its options.');
    return 1;
  }
}
