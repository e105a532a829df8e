import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';

import type { SourceType } from '@/lib/sources/kit/adapter';
import type { ProviderIcon } from '@/lib/sources/kit/provider';
import { providerOf } from '@/lib/sources/registry';

import { IconDisc } from './IconDisc';

const GLYPHS: Record<ProviderIcon, LucideIcon> = {
  phone: Smartphone,
  globe: Globe,
  store: Store,
  repeat: Repeat,
  card: CreditCard,
  briefcase: BriefcaseBusiness,
};

interface SourceDiscProps {
  type: SourceType;
}

export function SourceDisc({ type }: SourceDiscProps): ReactElement {
  const { icon, tint } = providerOf(type);
  return <IconDisc glyph={GLYPHS[icon]} tint={tint} />;
}
