import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useLocale } from '@/hooks/useMoment';
import { useSaved } from '@/hooks/useSaved';
import { useSyncingCount } from '@/hooks/useSyncState';
import { type Cure, type Notice, noticesFor } from '@/lib/overview/notices';
import type { Overview } from '@/lib/overview/overview';
import { plural } from '@/lib/overview/wording';

const GLYPHS = { negative: CircleAlert, warning: TriangleAlert, neutral: Info };

interface NoticesProps {
  overview: Overview;
}

/** One line for the gravest notice. The others are a tap away. */
export function Notices({ overview }: NoticesProps): ReactElement | null {
  const router = useRouter();
  const { sync } = useSyncNow();
  const [isOpen, setIsOpen] = useState(false);
  const isSyncing = useSyncingCount() > 0;
  const saved = useSaved((all) => all);
  const [first, ...others] = noticesFor(overview, saved, useLocale()).filter(({ cure }) => {
    return cure.kind !== 'sync' || !isSyncing;
  });
  if (!first) return null;

  function follow(cure: Cure): void {
    if (cure.kind === 'sync') sync();
    else router.navigate(cure.kind === 'source' ? `/source/${cure.id}` : `/${cure.kind}`);
  }

  function line({ id, tone, text, cure }: Notice): ReactElement {
    return (
      <Callout
        key={id}
        tone={tone}
        glyph={GLYPHS[tone]}
        text={text}
        onPress={() => follow(cure)}
        testID={`notice-${id}`}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <View className="min-w-0 flex-1">{line(first)}</View>
        {others.length > 0 && (
          <Tappable
            aria-label={`${isOpen ? 'Hide' : 'Show'} ${plural(others.length, 'more notice')}`}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            className="items-center justify-center rounded-control bg-control px-3 active:opacity-70"
            testID="more-notices">
            <Text variant="label" numeric>
              {isOpen ? 'Less' : `+${others.length}`}
            </Text>
          </Tappable>
        )}
      </View>
      {isOpen && others.map(line)}
    </View>
  );
}
