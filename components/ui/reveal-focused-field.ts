import { type ScrollView, TextInput } from 'react-native';

const ROOM_FOR_LABEL = 40;

/** The keyboard shrinks a sheet after a field takes focus, which can leave the field out of view. */
export function revealFocusedField(scroller: ScrollView | null): void {
  const field = TextInput.State.currentlyFocusedInput();
  const frame = scroller?.getNativeScrollRef();
  if (!field || !frame) return;
  field.measureLayout(frame, (_x, y) => scroller?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) }));
}
