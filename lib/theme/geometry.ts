export const PAGE_GUTTER = 20;
export const TAB_BAR_HEIGHT = 58;
export const RAIL_WIDTH = 80;

const WIDE_WINDOW = 768;
const LARGE_SIDE_INSET = 70;
const COLUMN_GUTTER = 44;
const MAX_COLUMN_WIDTH = 560;
const MAX_SINGLE_WIDTH = 600;

/** A horizontal stretch of the window, measured from its left edge. */
export interface Span {
  from: number;
  to: number;
}

export interface WindowShape {
  width: number;
  insets: { top: number; right: number; bottom: number; left: number };
  /** A vertical fold, where the platform reports one. */
  hinge: Span | null;
}

export interface LayoutMode extends WindowShape {
  rail: boolean;
  railSide: 'left' | 'right';
  twoColumns: boolean;
}

export function layoutModeOf(shape: WindowShape): LayoutMode {
  const { left, right } = shape.insets;
  const twoColumns = shape.width >= WIDE_WINDOW || shape.hinge !== null;
  return {
    ...shape,
    twoColumns,
    rail: twoColumns || Math.max(left, right) >= LARGE_SIDE_INSET,
    railSide: right >= LARGE_SIDE_INSET && right > left ? 'right' : 'left',
  };
}

/** The gap between two columns: on the hinge, or at the window's centre, where one would be. */
export function columnGutter({ width, hinge }: WindowShape): Span {
  const { from, to } = hinge ?? { from: width / 2, to: width / 2 };
  return { from: from - COLUMN_GUTTER / 2, to: to + COLUMN_GUTTER / 2 };
}

/** Where a screen's content lies. A single column keeps to the rail's side of a hinge. */
export function contentSpan(mode: LayoutMode, screen: { inTabs: boolean; wide: boolean }): Span {
  const rail = screen.inTabs && mode.rail ? RAIL_WIDTH : 0;
  const from = mode.insets.left + PAGE_GUTTER + (mode.railSide === 'left' ? rail : 0);
  const to = mode.width - mode.insets.right - PAGE_GUTTER - (mode.railSide === 'right' ? rail : 0);
  const gutter = columnGutter(mode);

  if (screen.wide && mode.twoColumns) {
    return {
      from: Math.max(from, gutter.from - MAX_COLUMN_WIDTH),
      to: Math.min(to, gutter.to + MAX_COLUMN_WIDTH),
    };
  }
  if (!mode.hinge) return centred({ from, to }, MAX_SINGLE_WIDTH);
  const pane = mode.railSide === 'left' ? { from, to: gutter.from } : { from: gutter.to, to };
  return centred(pane, MAX_SINGLE_WIDTH);
}

/** Where a sheet, dialog or toast may lie: inside the safe area, and past a hinge. */
export function overlaySpan({ width, insets, hinge }: WindowShape): Span {
  return { from: hinge?.to ?? insets.left, to: width - insets.right };
}

/** The padding that confines the children of a window-wide view to a span. */
export function paddingAround(
  span: Span,
  windowWidth: number
): { paddingLeft: number; paddingRight: number } {
  return { paddingLeft: span.from, paddingRight: windowWidth - span.to };
}

function centred({ from, to }: Span, maxWidth: number): Span {
  const margin = Math.max(0, (to - from - maxWidth) / 2);
  return { from: from + margin, to: to - margin };
}
