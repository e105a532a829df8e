import type { ScrollView } from 'react-native';

export function revealFocusedField(_scroller: ScrollView | null): void {
  const field = document.activeElement;
  if (field instanceof HTMLInputElement) field.scrollIntoView({ block: 'nearest' });
}
