export const PLOT_HEIGHT = 150;
export const DAY_COUNT = 28;
