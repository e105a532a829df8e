import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/components/ui/class-names';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';

interface SwitchRowProps {
  glyph: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
}

/** The whole row is the switch, so the drawn one is only its picture. */
export function SwitchRow({ glyph, isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      leading={<IconDisc glyph={glyph} />}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={cn(
            'h-7 w-12 justify-center rounded-full border-2 px-0.5',
            isOn ? 'items-end border-primary bg-primary' : 'items-start border-muted'
          )}>
          <View className={cn('h-5 w-5 rounded-full', isOn ? 'bg-on-primary' : 'bg-muted')} />
        </View>
      }
    />
  );
}
