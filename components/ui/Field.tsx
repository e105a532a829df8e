import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

import { cn } from './class-names';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { webProps } from './web-props';

const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Masks the value, with a button to show it. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  secret = false,
  className,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const palette = usePalette();
  const notesId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const hasNotes = Boolean(error || hint);
  useAnnouncement(error);

  return (
    <View className={cn('gap-2', className)}>
      <Text variant="label">{label}</Text>
      <View
        className={cn(
          'flex-row items-center rounded-control border-2 border-control bg-control',
          error && 'border-negative',
          focused && 'border-primary'
        )}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          {...webProps({
            'aria-invalid': Boolean(error),
            'aria-describedby': hasNotes ? notesId : undefined,
          })}
          {...(secret && VERBATIM)}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={palette.muted}
          cursorColor={palette.text}
          {...input}
          className="min-h-12 min-w-0 flex-1 px-3.5 py-2 text-body text-text web:font-web web:outline-none"
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {secret && (
          <IconButton
            variant="plain"
            glyph={revealed ? EyeOff : Eye}
            label={`${revealed ? 'Hide' : 'Show'} ${label}`}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {hasNotes && (
        <View id={notesId} className="gap-1">
          {error ? (
            <Text role="alert" variant="caption" tone="negative" className="font-medium">
              {error}
            </Text>
          ) : null}
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}
