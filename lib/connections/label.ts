export const MAX_LABEL_LENGTH = 40;

/** A flag, or a sign with its accents, skin tone and joined signs. Hermes has no Intl.Segmenter. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.){0,8}/gu;

/** Characters as a reader counts them, so that one emoji is one. */
export function charactersOf(label: string): string[] {
  return label.match(CHARACTER) ?? [];
}

/** One line. A label with nothing to see is no label, so the provider's name shows instead. */
export function tidyLabel(typed: string): string {
  const line = typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return /[^\s\p{Cf}]/u.test(line) ? line : '';
}
