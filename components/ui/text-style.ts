import { cva } from 'class-variance-authority';
import type { TextStyle } from 'react-native';

export type Tone = 'default' | 'muted' | 'positive' | 'negative' | 'warning';

export const textClasses = cva('web:font-web', {
  variants: {
    variant: {
      hero: 'text-hero',
      headline: 'text-headline',
      title: 'text-title',
      figure: 'text-figure',
      heading: 'text-heading',
      body: 'text-body',
      strong: 'text-strong',
      label: 'text-label',
      caption: 'text-caption',
    },
    leading: {
      hero: 'leading-hero',
      headline: 'leading-headline',
      title: 'leading-title',
      figure: 'leading-figure',
      heading: 'leading-heading',
      body: 'leading-body',
      strong: 'leading-strong',
      label: 'leading-label',
      caption: 'leading-caption',
    },
    tone: {
      default: 'text-text',
      muted: 'text-muted',
      positive: 'text-positive',
      negative: 'text-negative',
      warning: 'text-warning',
    },
  },
});

export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };
