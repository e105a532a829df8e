import { giveLinkToOpenForm } from '@/hooks/useGoogleSignIn';

/** Null keeps the router where it is, so that the form that began a sign-in also ends it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return giveLinkToOpenForm(path) ? null : path;
}
