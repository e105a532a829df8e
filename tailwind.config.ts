import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import { channelsOf } from './lib/theme/color';
import { EASE_OUT, ENTRANCES, GLIDE_MS, TURN_MS } from './lib/theme/motion';
import { PALETTES, type Palette } from './lib/theme/tokens';
import { TYPE_SCALE } from './lib/theme/type-scale';

const POINTS_PER_REM = 16;
const EASING = `cubic-bezier(${EASE_OUT.join(', ')})`;
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From, key: string) => To
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value, key)])
  );
}

function kebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
}

function colorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--color-${kebabCase(name)}`,
      channelsOf(hex).join(' '),
    ])
  );
}

const colors = Object.fromEntries(
  Object.keys(PALETTES.light)
    .map(kebabCase)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
);

const themeBase = plugin(({ addBase }) => {
  addBase({
    ':root': colorVariables(PALETTES.light),
    '@media (prefers-color-scheme: dark)': { ':root': colorVariables(PALETTES.dark) },
  });
  if (!isWeb) return;
  addBase({
    body: { backgroundColor: 'rgb(var(--color-page))', '-webkit-font-smoothing': 'antialiased' },
    ':focus-visible': { outline: '2px solid rgb(var(--color-text))', outlineOffset: '2px' },
    // Tailwind's reset, once minified, gives both of these a grey that is too pale.
    'input::placeholder, input:placeholder-shown': { color: 'rgb(var(--color-muted))' },
  });
});

const config: Config = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    extend: {
      colors,
      // Type is in rem and spacing in px, so that a browser's text size scales only text, as a phone's does.
      spacing: mapValues({ ...defaultTheme.spacing }, (size) =>
        size.endsWith('rem') ? `${Number.parseFloat(size) * POINTS_PER_REM}px` : size
      ),
      fontSize: mapValues(TYPE_SCALE, ({ size, tracking, weight }): [string, object] => [
        `${size / POINTS_PER_REM}rem`,
        { letterSpacing: `${tracking}px`, fontWeight: weight },
      ]),
      lineHeight: mapValues(TYPE_SCALE, ({ leading }) => `${leading / POINTS_PER_REM}rem`),
      fontFamily: { web: ['Inter', 'system-ui', 'sans-serif'] },
      borderRadius: { control: '14px', card: '16px', sheet: '24px' },
      keyframes: mapValues(ENTRANCES, ({ opacity, offsetY, scale }) => ({
        from: { opacity: `${opacity}`, transform: `translateY(${offsetY}px) scale(${scale})` },
      })),
      animation: {
        ...mapValues(ENTRANCES, ({ durationMs }, name) => `${name} ${durationMs}ms ${EASING}`),
        spin: `spin ${TURN_MS}ms linear infinite`,
      },
      transitionDuration: { glide: `${GLIDE_MS}ms` },
      transitionTimingFunction: { glide: EASING },
    },
  },
  plugins: [themeBase],
};

export default config;
