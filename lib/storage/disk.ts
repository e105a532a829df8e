/** Local app storage. Each write replaces one key whole or not at all. */
export interface Disk {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Where another copy of the app can write too, as a second browser tab can. */
  onOutsideChange?(listener: () => void): void;
}

export function memoryDisk(items = new Map<string, string>()): Disk {
  return {
    read: async (key) => items.get(key) ?? null,
    write: async (key, text) => void items.set(key, text),
    remove: async (key) => void items.delete(key),
  };
}
