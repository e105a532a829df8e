import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from './class-names';

interface DividerProps {
  vertical?: boolean;
  className?: string;
}

export function Divider({ vertical = false, className }: DividerProps): ReactElement {
  return <View className={cn('self-stretch bg-divider', vertical ? 'w-px' : 'h-px', className)} />;
}
