/** The device's secure store. It cannot be listed, and rejects while the device is locked. */
export interface Keychain {
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export function memoryKeychain(items = new Map<string, string>()): Keychain {
  return {
    read: async (name) => items.get(name) ?? null,
    write: async (name, value) => void items.set(name, value),
    remove: async (name) => void items.delete(name),
  };
}
