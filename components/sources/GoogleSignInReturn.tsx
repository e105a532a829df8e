import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useResumedSignIn } from '@/hooks/useGoogleSignIn';
import type { Answer } from '@/lib/oauth/links';
import { providerOf } from '@/lib/sources/registry';

import { GoogleSignIn } from './GoogleSignIn';

interface GoogleSignInReturnProps {
  answer: Answer;
}

/** Finishes a sign-in whose form is gone, because the app was killed while the browser was open. */
export function GoogleSignInReturn({ answer }: GoogleSignInReturnProps): ReactElement | null {
  const router = useRouter();
  const leave = (): void => router.dismissTo('/sources');
  const target = useResumedSignIn(answer, (message) => {
    showToast(message, 'warning');
    leave();
  });
  if (!target) return null;

  const provider = providerOf(target.type);
  const title = target.label.trim() || provider.name;
  return (
    <Sheet title={title} onClose={leave}>
      <GoogleSignIn
        provider={provider}
        label={target.label}
        editingId={target.editingId}
        onConnected={() => {
          showToast(`${title} is connected.`, 'positive');
          leave();
        }}
      />
    </Sheet>
  );
}
