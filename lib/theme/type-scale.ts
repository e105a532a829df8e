export type TextVariant =
  'hero' | 'headline' | 'title' | 'figure' | 'heading' | 'body' | 'strong' | 'label' | 'caption';

/** In points, but for the weight. */
export interface TypeStep {
  size: number;
  leading: number;
  tracking: number;
  weight: number;
}

export const TYPE_SCALE: Record<TextVariant, TypeStep> = {
  hero: { size: 40, leading: 48, tracking: -1.2, weight: 700 },
  headline: { size: 36, leading: 42, tracking: -1, weight: 800 },
  title: { size: 28, leading: 34, tracking: -0.6, weight: 700 },
  figure: { size: 22, leading: 28, tracking: -0.5, weight: 700 },
  heading: { size: 18, leading: 24, tracking: -0.25, weight: 600 },
  body: { size: 16, leading: 22, tracking: -0.1, weight: 400 },
  strong: { size: 16, leading: 22, tracking: -0.15, weight: 600 },
  label: { size: 14, leading: 20, tracking: 0, weight: 500 },
  caption: { size: 13, leading: 18, tracking: 0, weight: 400 },
};
