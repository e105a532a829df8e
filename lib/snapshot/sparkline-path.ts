import { type Sparkline, SPARKLINE_TOP } from './snapshot';

export const SPARKLINE_STROKE = 2;
export const SPARKLINE_FILL_OPACITY = 0.14;

/** SVG path data for the line, and for the area between it and zero. Unknown days are gaps. */
export function sparklinePaths(
  { points, zero }: Sparkline,
  width: number,
  height: number
): { line: string; area: string } {
  const place = (share: number, length: number): string =>
    (SPARKLINE_STROKE + share * (length - 2 * SPARKLINE_STROKE)).toFixed(1);
  const at = (index: number, point: number): string =>
    `${place(index / (points.length - 1), width)} ${place(1 - point / SPARKLINE_TOP, height)}`;

  let line = '';
  let area = '';
  points.forEach((point, index) => {
    if (point === null) return;
    const begins = (points[index - 1] ?? null) === null;
    const ends = (points[index + 1] ?? null) === null;
    // A day by itself still gets a segment, which a round cap draws as a dot.
    line += `${begins ? `M${at(index, point)}` : ''}L${at(index, point)}`;
    area += `${begins ? `M${at(index, zero)}` : ''}L${at(index, point)}`;
    if (ends) area += `L${at(index, zero)}Z`;
  });
  return { line, area };
}
