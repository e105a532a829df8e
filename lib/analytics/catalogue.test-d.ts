import type { Track } from './catalogue';

// Never run. The type check fails if any marked line compiles.
declare const track: Track;
declare const text: string;
const withAmount = { type: 'storefront', change: 'edited', amountMinor: 1999 } as const;

track('source.changed', { type: 'storefront', change: 'edited' });
track('samples.added', {});

// @ts-expect-error an unlisted event
track('revenue.earned', {});
// @ts-expect-error an amount
track('samples.added', { amountMinor: 1999 });
// @ts-expect-error an amount that rides in a variable
track('source.changed', withAmount);
// @ts-expect-error a number in place of its bucket
track('app.started', { duration: 812 });
// @ts-expect-error free text in place of a listed value
track('source.refused', { type: 'storefront', reason: text });
// @ts-expect-error a missing property
track('source.refused', { type: 'storefront' });
