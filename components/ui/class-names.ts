import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { TYPE_SCALE } from '@/lib/theme/type-scale';

const TYPE_STEPS = Object.keys(TYPE_SCALE);

// Untold, the merge would take `text-body` for a colour and let `text-muted` replace it.
const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['control', 'card', 'sheet'] },
    classGroups: { 'font-size': [{ text: TYPE_STEPS }], leading: [{ leading: TYPE_STEPS }] },
  },
});

/** Joins class names. Of two that set the same property, the later wins. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
