import { parseDecimal } from '@/lib/money/ratio';

export type TypedRate = { readonly rate: string } | { readonly problem: string };

const MOST_DIGITS = 15;
const UNREADABLE = { problem: 'Type the rate as one number, like 1385.5.' };

/** Thousands in threes, or in India's twos before the last three. */
const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

/** The mark that starts the decimals, or null where every mark groups thousands. */
function decimalMarkOf(text: string, localeMark: string): string | null {
  const marks = text.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1] ?? null;
  if (marks.length > 1) return marks[marks.length - 2] === last ? null : last;
  const couldGroup = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  return couldGroup && last !== localeMark ? null : last;
}

/** Reads a rate as people type it. Only a form like `1,385` needs the locale's decimal mark. */
export function readTypedRate(typed: string, localeMark: string): TypedRate {
  const text = typed
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, localeMark === ',' ? ',' : '.')
    .replace(/\p{Cf}/gu, '')
    .replace(/^\s*\p{Sc}|\p{Sc}\s*$/gu, '')
    .trim()
    .replace(/^\+/, '')
    .replace(/[\s'’\u066c]/g, '_');
  if (text === '') return { problem: 'Enter a rate.' };
  if (/^[-−–(]/.test(text)) return { problem: 'A rate cannot be negative.' };

  const mark = decimalMarkOf(text, localeMark === ',' ? ',' : '.');
  const point = mark ? text.lastIndexOf(mark) : text.length;
  const whole = text.slice(0, point).replace(/[.,]/g, '_');
  const decimals = text.slice(point + 1);
  if (!/^\d*$/.test(decimals) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) return UNREADABLE;
  if (whole + decimals === '') return UNREADABLE;

  const digits = whole.replace(/_/g, '').replace(/^0+/, '') || '0';
  const significant = decimals.replace(/0+$/, '');
  if (digits.length + significant.length > MOST_DIGITS) {
    return { problem: `Use at most ${MOST_DIGITS} digits.` };
  }
  const rate = significant ? `${digits}.${significant}` : digits;
  return parseDecimal(rate)?.numerator ? { rate } : { problem: 'A rate must be above zero.' };
}
