import type { GoogleClient } from './google-client';

/** Google gives a web page a lasting sign-in only through a server, and the app has none. */
export const deviceGoogle: GoogleClient | null = null;
