import table from './bundled-rates.json';
import type { RateTable } from './rate-table';

/** Written by `npm run rates:update`. */
export const BUNDLED_RATES: RateTable = table;
