import { type CurrencyCode, DISPLAY_CURRENCIES, successorOf } from './currencies';

export interface CurrencyLocale {
  currencyCode: string | null;
  regionCode: string | null;
}

/** Regions that use a shared or foreign currency, from Unicode CLDR 48. */
const SHARED_CURRENCY_REGIONS: Readonly<Record<CurrencyCode, string>> = {
  AUD: 'CC CX HM KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  EUR: 'AD AT AX BE BG BL CY DE EA EE ES FI FR GF GP GR HR IC IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT',
  GBP: 'GG GS IM JE TA',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'BV SJ',
  NZD: 'CK NU PN TK',
  SHP: 'AC',
  USD: 'AS BQ DG EC FM GU IO MH MP PR PW SV TC TL UM VG VI',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

function currencyOfRegion(region: string | undefined): CurrencyCode | undefined {
  if (region === undefined) return undefined;
  const shared = Object.entries(SHARED_CURRENCY_REGIONS).find(([, regions]) =>
    regions.split(' ').includes(region)
  );
  // ISO 4217 begins every national currency's code with its region's code.
  return shared?.[0] ?? DISPLAY_CURRENCIES.find((code) => code.slice(0, 2) === region);
}

/** The region matters because browsers, and some Android devices, report no currency. */
export function defaultCurrency(locale: CurrencyLocale): CurrencyCode {
  const reported = locale.currencyCode?.toUpperCase() ?? '';
  const current = successorOf(reported) ?? reported;
  if (DISPLAY_CURRENCIES.includes(current)) return current;
  return currencyOfRegion(locale.regionCode?.toUpperCase()) ?? 'USD';
}
