export type Entrance = 'fade' | 'rise' | 'pop' | 'slide';

/** Where an entrance starts. Each ends opaque, in place and at full size. */
export interface EntranceStart {
  opacity: number;
  offsetY: number;
  scale: number;
  durationMs: number;
}

export const ENTRANCES: Record<Entrance, EntranceStart> = {
  fade: { opacity: 0, offsetY: 0, scale: 1, durationMs: 200 },
  // Starts legible, so that figures can be read on the first frame.
  rise: { opacity: 0.6, offsetY: 10, scale: 1, durationMs: 280 },
  pop: { opacity: 0, offsetY: 0, scale: 0.96, durationMs: 200 },
  slide: { opacity: 1, offsetY: 480, scale: 1, durationMs: 320 },
};

/** Control points of a cubic Bézier curve: a quick start and a soft landing. */
export const EASE_OUT = [0.2, 0.9, 0.3, 1] as const;

export const GLIDE_MS = 240;
export const TURN_MS = 1000;
