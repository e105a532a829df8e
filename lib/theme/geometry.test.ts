import { describe, expect, it } from 'vitest';

import { columnGutter, contentSpan, layoutModeOf, overlaySpan } from './geometry';
import type { LayoutMode, Span, WindowShape } from './geometry';

function windowOf(
  width: number,
  insets: Partial<WindowShape['insets']> = {},
  hinge: Span | null = null
): LayoutMode {
  return layoutModeOf({
    width,
    hinge,
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
}

describe('layout mode', () => {
  it('turns to a rail and two columns at 768 points', () => {
    expect(windowOf(767)).toMatchObject({ rail: false, twoColumns: false });
    expect(windowOf(768)).toMatchObject({ rail: true, twoColumns: true, railSide: 'left' });
  });

  it('puts the rail beside a large side inset, but not beside a notch', () => {
    expect(windowOf(466, { right: 84 })).toMatchObject({
      rail: true,
      railSide: 'right',
      twoColumns: false,
    });
    expect(windowOf(466, { left: 84 })).toMatchObject({ rail: true, railSide: 'left' });
    expect(windowOf(740, { left: 59, right: 59 }).rail).toBe(false);
  });
});

describe('spans', () => {
  it('centres the gutter on the window, whatever the insets', () => {
    expect(columnGutter(windowOf(1000, { right: 84 }))).toEqual({ from: 478, to: 522 });
  });

  it('keeps content clear of the inset and the rail', () => {
    const span = contentSpan(windowOf(1000, { right: 84 }), { inTabs: true, wide: true });
    expect(span).toEqual({ from: 20, to: 816 });
  });

  it('leaves no room for a rail outside the tabs', () => {
    const span = contentSpan(windowOf(466, { left: 84 }), { inTabs: false, wide: false });
    expect(span).toEqual({ from: 104, to: 446 });
  });

  it('keeps a single column and an overlay off a hinge', () => {
    const folded = windowOf(1114, {}, { from: 540, to: 574 });
    expect(contentSpan(folded, { inTabs: true, wide: false })).toEqual({ from: 100, to: 518 });
    expect(overlaySpan(folded)).toEqual({ from: 574, to: 1114 });
  });
});
