import * as fc from 'fast-check';

/** Runs a property on the same cases every time. */
export function holds(property: fc.IProperty<unknown[]>, numRuns = 200) {
  fc.assert(property, { seed: 20270106, numRuns });
}

/** The extremes of offset, half and quarter hours, and clock changes at midnight or by 30 min. */
export const AWKWARD_ZONES = [
  'UTC',
  'Asia/Seoul',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Africa/Casablanca',
  'America/St_Johns',
  'America/Havana',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const anyZone = fc.constantFrom(...AWKWARD_ZONES);

/** Spread evenly: by itself fast-check would crowd the two ends. */
export const instantBetween = (from: string, to: string) =>
  fc.noBias(fc.integer({ min: Date.parse(from), max: Date.parse(to) }));
