/** What a sign-in needs from a phone. */
export interface SignInEdges {
  readonly redirectUri: string;
  openBrowser(url: string): Promise<void>;
  randomBytes(count: number): Promise<Uint8Array>;
  sha256Base64(text: string): Promise<string>;
}

/** The publisher's OAuth client. Its id is public, and a phone's client has no secret. */
export interface GoogleClient {
  readonly id: string;
  /** Null where tokens can only be refreshed, as in the probe. */
  readonly signIn: SignInEdges | null;
}

export const TOKEN_HOST = 'oauth2.googleapis.com';

export const REDIRECT_PATH = 'oauthredirect';

export const NOT_SET_UP =
  'Google sign-in is not set up in this build of the app. Its publisher must add a Google client ID.';
