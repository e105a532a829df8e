import { type KeyboardEvent, type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { webProps } from '@/components/ui/web-props';

import { DAY_COUNT } from './chart-size';

const SLOP = 10;

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -DAY_COUNT,
  End: DAY_COUNT,
};

interface DayPickerProps {
  width: number;
  index: number | null;
  onPick: (index: number | null) => void;
  /** The chart's text alternative. */
  summary: string;
  /** The picked day, in words. */
  valueText: string;
}

/** Lies over the plot, and picks a day by touch, mouse, arrow keys or screen reader. */
export function DayPicker({
  width,
  index,
  onPick,
  summary,
  valueText,
}: DayPickerProps): ReactElement {
  const current = index ?? DAY_COUNT - 1;
  const pick = (day: number): void => onPick(Math.max(0, Math.min(DAY_COUNT - 1, day)));
  const pickAt = (x: number): void => pick(Math.floor((x / width) * DAY_COUNT));
  const touchedAt = useRef(0);

  /** A touch that only goes up or down is the start of a scroll. */
  function followSideways({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    if (index !== null || Math.abs(locationX - touchedAt.current) > SLOP) pickAt(locationX);
  }

  function pickByKey(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (event.key === 'Escape') onPick(null);
    if (step === undefined) return;
    event.preventDefault();
    pick(index === null && Math.abs(step) === 1 ? current : current + step);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={summary}
      aria-valuemin={1}
      aria-valuemax={DAY_COUNT}
      aria-valuenow={current + 1}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        pick(current + (nativeEvent.actionName === 'increment' ? 1 : -1));
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (touchedAt.current = nativeEvent.locationX)}
      onResponderMove={followSideways}
      onResponderRelease={({ nativeEvent }) => pickAt(nativeEvent.locationX)}
      onPointerMove={({ nativeEvent }) =>
        nativeEvent.pointerType === 'mouse' && pickAt(nativeEvent.offsetX)
      }
      onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onPick(null)}
      {...webProps({ tabIndex: 0, onKeyDown: pickByKey })}
      className="absolute inset-0 web:touch-pan-y web:select-none"
      testID="chart"
    />
  );
}
