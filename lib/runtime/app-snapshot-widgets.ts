/** Only Android's widgets are drawn by JavaScript. */
export function registerWidgets(): void {}
