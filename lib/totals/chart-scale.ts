/** A value axis in minor units, with zero on a tick. */
export interface ChartScale {
  readonly step: bigint;
  readonly stepsAbove: number;
  readonly stepsBelow: number;
}

const MOST_STEPS = 4;

function stepsToReach(amount: bigint, step: bigint): number {
  return Number((amount + step - 1n) / step);
}

/** The finest scale of 1, 2 or 5 times a power of ten, never finer than `smallestStep`. */
export function chartScale(values: readonly bigint[], smallestStep: bigint): ChartScale {
  const highest = values.reduce((most, value) => (value > most ? value : most), 1n);
  const lowest = values.reduce((least, value) => (value < least ? value : least), 0n);
  for (let power = smallestStep; ; power *= 10n) {
    for (const step of [power, 2n * power, 5n * power]) {
      const stepsAbove = stepsToReach(highest, step);
      const stepsBelow = stepsToReach(-lowest, step);
      if (stepsAbove + stepsBelow <= MOST_STEPS) return { step, stepsAbove, stepsBelow };
    }
  }
}
