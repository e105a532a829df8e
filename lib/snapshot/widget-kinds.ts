export const HOME_SIZES = ['small', 'medium', 'large'] as const;

export type HomeSize = (typeof HOME_SIZES)[number];

export type WidgetKind = HomeSize | 'lockScreen';

export function isFree(kind: WidgetKind): boolean {
  return kind === 'small';
}
