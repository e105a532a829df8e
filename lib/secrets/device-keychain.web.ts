import { type Keychain, memoryKeychain } from './keychain';

/** A browser has no keychain, so secrets last only until the page is closed or reloaded. */
export const deviceKeychain: Keychain = memoryKeychain();
