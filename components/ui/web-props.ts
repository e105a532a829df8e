import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** What react-native-web passes to the DOM but React Native's types leave out. */
interface WebProps {
  'aria-describedby'?: string;
  'aria-invalid'?: boolean;
  'aria-level'?: number;
  inert?: boolean;
  onKeyDown?: (event: KeyboardEvent) => void;
  tabIndex?: 0 | -1;
}

/** Props to spread that apply on the web alone. */
export function webProps(props: WebProps): object {
  return Platform.OS === 'web' ? props : {};
}
