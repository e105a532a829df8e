/** Fixed, because a browser keeps the app's data separately for each port. */
export const DEFAULT_PORT = 8090;

export function parsePort(text: string | undefined): number {
  if (!text) return DEFAULT_PORT;
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new Error(`PORT must be a whole number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}
