const LONGEST_QUOTE = 300;

/** Pieces this long or longer are hidden too, as providers often echo part of a key. */
const PIECE = 12;

/** A provider's words, made safe to show and store: one short line with no credential in it. */
export function quoteSafely(words: string, secrets: readonly string[]): string {
  const line = words
    .slice(0, 20 * LONGEST_QUOTE)
    .replace(/\s+/g, ' ')
    .trim();
  const hidden = new Array<boolean>(line.length).fill(false);
  for (const secret of secrets.filter(Boolean)) {
    const size = Math.min(PIECE, secret.length);
    for (let start = 0; start + size <= line.length; start += 1) {
      const piece = line.slice(start, start + size);
      if (!secret.includes(piece)) continue;
      // A mistyped key like "a" must not blank that letter in every word.
      const around = (line[start - 1] ?? '') + (line[start + size] ?? '');
      if (size >= 6 || !/\w/.test(around)) hidden.fill(true, start, start + size);
    }
  }
  const safe = line
    .split('')
    .map((letter, index) => (!hidden[index] ? letter : hidden[index - 1] ? '' : '[hidden]'))
    .join('');
  return safe.length > LONGEST_QUOTE ? `${safe.slice(0, LONGEST_QUOTE)}…` : safe;
}
