import { useEffect } from 'react';
import { Platform } from 'react-native';

const APP_NAME = 'Creator Revenue';

/** Names the browser's tab after whatever is in front. */
export function useDocumentTitle(title: string | undefined, inFront: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !inFront) return;
    document.title = title ? `${title} · ${APP_NAME}` : APP_NAME;
  }, [title, inFront]);
}
