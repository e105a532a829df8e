import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useGoogleSignIn } from '@/hooks/useGoogleSignIn';
import { googleAuthOf } from '@/lib/oauth/authorize';
import type { Provider } from '@/lib/sources/kit/provider';

import { GoogleSignInAccounts } from './GoogleSignInAccounts';

const WAITING = 'Finish signing in with Google in your browser. It will bring you back here.';

interface GoogleSignInProps {
  provider: Provider;
  label: string;
  /** The connection to sign in to again. Without it, a new one is added. */
  editingId?: string;
  disabled?: boolean;
  onConnected: () => void;
}

export function GoogleSignIn({
  provider,
  label,
  editingId,
  disabled = false,
  onConnected,
}: GoogleSignInProps): ReactElement {
  const target = { type: provider.type, label, editingId };
  const { obstacle, state, start, choose, cancel } = useGoogleSignIn(target, onConnected);
  const { step } = state;
  const error = 'error' in state ? state.error : null;
  const isBusy = step === 'connecting' || step === 'connected';
  const idleLabel = step === 'waiting' ? 'Open Google again' : 'Sign in with Google';

  return (
    <View className="gap-3">
      {step !== 'choosing' && (
        <Text variant="caption" tone="muted" className="px-1">
          {googleAuthOf(provider).help}
        </Text>
      )}
      {obstacle && <Callout tone="neutral" glyph={Info} text={obstacle} testID="google-obstacle" />}
      {step === 'waiting' && <Callout tone="neutral" glyph={Info} text={WAITING} />}
      {error && <Callout tone="negative" glyph={CircleAlert} text={error} testID="google-error" />}
      {state.step === 'choosing' ? (
        <GoogleSignInAccounts name={provider.name} choice={state.choice} onChoose={choose} />
      ) : (
        <Button
          label={isBusy ? `Connecting to ${provider.name}…` : idleLabel}
          variant={step === 'waiting' ? 'secondary' : 'primary'}
          busy={isBusy}
          disabled={disabled || obstacle !== null}
          onPress={start}
          testID="google-sign-in"
        />
      )}
      {(step === 'waiting' || step === 'connecting' || step === 'choosing') && (
        <Button label="Cancel" variant="plain" onPress={cancel} testID="google-cancel" />
      )}
    </View>
  );
}
