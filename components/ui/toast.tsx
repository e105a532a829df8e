import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { useLayoutMode } from '@/hooks/useLayoutMode';
import { usePalette } from '@/hooks/usePalette';
import { overlaySpan, paddingAround } from '@/lib/theme/geometry';
import { FLOATING_SHADOW } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { TopLayer } from './overlay/TopLayer';
import type { StatusTone } from './status-tone';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_MS = 4000;
const EXIT_MS = 400;
// Enough to clear the tab bar, or a sheet's main button.
const LIFT = 96;

const GLYPHS: Record<StatusTone, LucideIcon> = {
  neutral: Info,
  positive: CircleCheck,
  negative: CircleAlert,
  warning: TriangleAlert,
};

interface ToastProps {
  message: string;
  tone: StatusTone;
}

const useToast = create<{ serial: number; current: ToastProps | null }>(() => ({
  serial: 0,
  current: null,
}));

/** Shows a passing message in place of any before it. */
export function showToast(message: string, tone: StatusTone = 'neutral'): void {
  useToast.setState(({ serial }) => ({ serial: serial + 1, current: { message, tone } }));
}

/** Mounts a fresh layer for each toast, because on iOS only the newest layer is above a sheet. */
export function ToastHost(): ReactElement | null {
  const { serial, current } = useToast();
  if (!current) return null;

  return (
    <TopLayer key={serial} modal={false}>
      <PassingToast {...current} />
    </TopLayer>
  );
}

function PassingToast({ message, tone }: ToastProps): ReactElement {
  const mode = useLayoutMode();
  const { onPrimary } = usePalette();
  useAnnouncement(message);

  useEffect(() => {
    Toast.show({ type: 'message', visibilityTime: VISIBLE_MS });
    const removal = setTimeout(() => useToast.setState({ current: null }), VISIBLE_MS + EXIT_MS);
    return () => clearTimeout(removal);
  }, []);

  const bubble = (
    <View
      className="w-full items-center"
      style={{ ...paddingAround(overlaySpan(mode), mode.width), pointerEvents: 'none' }}>
      <View
        role="alert"
        testID="toast"
        className="mx-5 max-w-[420px] flex-row items-center gap-2.5 rounded-control bg-primary px-4 py-3"
        style={{ boxShadow: FLOATING_SHADOW }}>
        <Icon glyph={GLYPHS[tone]} size={18} color={onPrimary} />
        <Text variant="label" className="shrink text-on-primary">
          {message}
        </Text>
      </View>
    </View>
  );

  return (
    <Toast
      type="message"
      config={{ message: () => bubble }}
      position="bottom"
      bottomOffset={mode.insets.bottom + LIFT}
      swipeable={false}
    />
  );
}
