import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GoogleSignInReturn } from '@/components/sources/GoogleSignInReturn';

export default function OAuthRedirectRoute(): ReactElement {
  const { state, code, error } = useLocalSearchParams();
  return <GoogleSignInReturn answer={{ state, code, error }} />;
}
