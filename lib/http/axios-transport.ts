import axios, { type AxiosResponse, isAxiosError } from 'axios';

import { MAX_REPLY_BYTES, type WireFailure, type WireReply, type WireRequest } from './transport';

export type Host = 'phone' | 'browser' | 'node';

/** XHR follows redirects whatever it is told, so where it ended up is checked afterwards. */
function leftItsHost(reply: AxiosResponse<string>, url: string): boolean {
  const landed: unknown = reply.request?.responseURL;
  return (
    typeof landed === 'string' && landed !== '' && new URL(landed).origin !== new URL(url).origin
  );
}

export async function sendWithAxios(
  { method, url, headers, body, timeoutMs, signal }: WireRequest,
  host: Host
): Promise<WireReply | WireFailure> {
  const call = new AbortController();
  // A browser does not tell a cross-origin refusal from a dead network.
  let failure: WireFailure = host === 'browser' ? 'blockedByBrowser' : 'unreachable';
  const stop = (reason: WireFailure): void => {
    failure = reason;
    call.abort();
  };
  const cancel = (): void => call.abort();
  const deadline = setTimeout(() => stop('timeout'), timeoutMs);
  signal.addEventListener('abort', cancel);
  // It may have been aborted while this module was loading.
  if (signal.aborted) cancel();
  try {
    const reply = await axios.request<string>({
      method,
      url,
      data: body,
      // In a browser the extra header would need the provider's leave in a preflight.
      headers: host === 'browser' ? headers : { ...headers, 'Cache-Control': 'no-store' },
      responseType: 'text',
      transformResponse: [],
      validateStatus: null,
      withCredentials: false,
      maxRedirects: 0,
      maxContentLength: MAX_REPLY_BYTES,
      ...(url.startsWith('http:') && { proxy: false }),
      ...(host !== 'node' && {
        onDownloadProgress: ({ loaded }) => loaded > MAX_REPLY_BYTES && stop('tooLarge'),
      }),
      signal: call.signal,
    });
    if (reply.data.length > MAX_REPLY_BYTES) return 'tooLarge';
    if (leftItsHost(reply, url)) return 'redirected';
    const named = Object.entries(reply.headers).map(([name, value]) => {
      return [name.toLowerCase(), String(value)];
    });
    return { status: reply.status, headers: Object.fromEntries(named), body: reply.data };
  } catch (error) {
    return isAxiosError(error) && error.message.includes('maxContentLength') ? 'tooLarge' : failure;
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', cancel);
  }
}
