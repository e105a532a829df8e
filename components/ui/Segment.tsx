import type { ReactElement } from 'react';
import { View } from 'react-native';

import { THUMB_SHADOW } from '@/lib/theme/tokens';

import { FittedText } from './FittedText';
import { Glide } from './motion';
import { Tappable } from './Tappable';

interface SegmentProps<T extends string> {
  options: readonly { value: T; label: string; testID?: string }[];
  value: T;
  onChange: (value: T) => void;
  /** Names the choice for a screen reader. */
  label: string;
}

export function Segment<T extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentProps<T>): ReactElement {
  const chosen = options.findIndex((option) => option.value === value);

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-control">
      {chosen >= 0 && (
        <Glide index={chosen} count={options.length}>
          <View
            className="m-[3px] flex-1 rounded-[11px] bg-thumb"
            style={{ boxShadow: THUMB_SHADOW }}
          />
        </Glide>
      )}
      {options.map((option, index) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={index === chosen}
          aria-label={option.label}
          onPress={() => onChange(option.value)}
          testID={option.testID}
          className="flex-1 justify-center rounded-control p-2 active:opacity-60">
          <FittedText
            variant="label"
            tone={index === chosen ? 'default' : 'muted'}
            className="text-center font-semibold">
            {option.label}
          </FittedText>
        </Tappable>
      ))}
    </View>
  );
}
