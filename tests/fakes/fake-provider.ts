/** A provider's API as a function, so that one fake serves loopback, Chromium and the screens. */
export type FakeApi = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export interface FakeRequest {
  method: string;
  url: URL;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
  body: string;
}

export interface FakeReply {
  status: number;
  headers?: Record<string, string>;
  body: string;
}

export function json(body: unknown, status = 200, headers = {}): FakeReply {
  return {
    status,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
}
