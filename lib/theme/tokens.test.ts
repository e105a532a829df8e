import { describe, expect, it } from 'vitest';

import { channelsOf, type Channels } from './color';
import { PALETTES, TINTS, WASH_OPACITY, type Scheme } from './tokens';

const SCHEMES: Scheme[] = ['light', 'dark'];
const SURFACES = ['page', 'card', 'raised', 'sheen'] as const;
const SIGNALS = ['positive', 'negative', 'warning'] as const;

/** Relative luminance, as WCAG 2 defines it. */
function luminance([red, green, blue]: Channels): number {
  const linear = (channel: number): number => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

function contrast(ink: string, ground: Channels): number {
  const levels = [luminance(channelsOf(ink)), luminance(ground)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

function washed(wash: string, surface: string): Channels {
  const [top, bottom] = [channelsOf(wash), channelsOf(surface)];
  const mix = (at: 0 | 1 | 2): number => top[at] * WASH_OPACITY + bottom[at] * (1 - WASH_OPACITY);
  return [mix(0), mix(1), mix(2)];
}

it('measures black on white as 21:1', () => {
  expect(contrast('#000000', channelsOf('#ffffff'))).toBeCloseTo(21);
});

describe.each(SCHEMES)('the %s palette', (scheme) => {
  const palette = PALETTES[scheme];

  it('holds only six-digit hex colours', () => {
    for (const color of [...Object.values(palette), ...Object.values(TINTS[scheme])]) {
      expect(color).toMatch(/^#[0-9a-f]{6}$/);
    }
  });

  it.each([...SURFACES, 'control'] as const)('keeps all text at 4.5:1 on %s', (ground) => {
    for (const ink of ['text', 'muted', ...SIGNALS] as const) {
      expect(contrast(palette[ink], channelsOf(palette[ground])), ink).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(SIGNALS)('keeps %s badges and callouts at 4.5:1', (signal) => {
    const ground = channelsOf(palette[`${signal}Wash`]);
    for (const ink of [signal, 'text', 'muted'] as const) {
      expect(contrast(palette[ink], ground), ink).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(SURFACES)('keeps tinted icons at 4.5:1 on %s', (surface) => {
    for (const tint of [...Object.values(TINTS[scheme]), ...SIGNALS.map((name) => palette[name])]) {
      expect(contrast(tint, washed(tint, palette[surface])), tint).toBeGreaterThanOrEqual(4.5);
    }
  });

  it('keeps the labels of the main button and the chosen segment at 4.5:1', () => {
    expect(contrast(palette.onPrimary, channelsOf(palette.primary))).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.text, channelsOf(palette.thumb))).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps the chart line at 3:1', () => {
    expect(contrast(palette.chart, channelsOf(palette.card))).toBeGreaterThanOrEqual(3);
  });
});
