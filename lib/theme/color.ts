export type Channels = [red: number, green: number, blue: number];

export function channelsOf(hex: string): Channels {
  const value = Number.parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function withOpacity(hex: string, opacity: number): string {
  return `rgba(${channelsOf(hex).join(', ')}, ${opacity})`;
}
