import { PortalHost } from '@rn-primitives/portal';
import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Coverable } from '@/components/ui/overlay/Coverable';
import { useIsDialogOpen } from '@/components/ui/overlay/open-dialogs';
import { ToastHost } from '@/components/ui/toast';
import { usePalette, type ActivePalette } from '@/hooks/usePalette';

import { GestureRoot } from './GestureRoot';

function navigationTheme(palette: ActivePalette): Theme {
  const { scheme, primary, page, card, text, border, negative } = palette;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, background: page, card, text, border, notification: negative },
  };
}

interface AppFrameProps {
  children: ReactNode;
}

/** What the root navigator stands in: gestures, safe areas, the theme, dialogs and toasts. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const isDialogOpen = useIsDialogOpen();

  // The window's own colour shows while the device rotates or folds.
  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette.page]);

  return (
    <GestureRoot style={{ flex: 1, overflow: 'hidden', backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <ThemeProvider value={theme}>
          <StatusBar style="auto" />
          <Coverable covered={isDialogOpen} className="flex-1">
            {children}
          </Coverable>
          <PortalHost />
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
