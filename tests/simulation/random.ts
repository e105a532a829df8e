export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number) {
  let state = Math.imul(seed, 2_654_435_761);
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  /** Both ends are included. */
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  const pick = <T>(items: readonly T[]) => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    chance: (share: number) => next() < share,
    weighted: <T>(choices: [number, T][]): T =>
      pick(choices.flatMap(([weight, choice]) => Array(weight).fill(choice))),
  };
}
