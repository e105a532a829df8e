import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSnapshot } from '@/hooks/useSnapshot';
import type { SnapshotContent } from '@/lib/snapshot/snapshot';

import { Button } from '../Button';
import { Segment } from '../Segment';

const TIERS = [
  { value: 'free', label: 'Now', testID: 'preview-free' },
  { value: 'premium', label: 'With Premium', testID: 'preview-premium' },
] as const;

interface PremiumPreview {
  readonly snapshot: SnapshotContent;
  /** For the free tier: a switch to see what premium would show, and the way to it. */
  readonly tierSwitch: ReactNode;
  readonly upgrade: ReactNode;
}

export function usePremiumPreview(upgradeLabel: string): PremiumPreview {
  const router = useRouter();
  const snapshot = useSnapshot();
  const [tier, setTier] = useState<'free' | 'premium'>('free');
  if (snapshot.premium) return { snapshot, tierSwitch: null, upgrade: null };
  return {
    snapshot: { ...snapshot, premium: tier === 'premium' },
    tierSwitch: <Segment label="Preview" options={TIERS} value={tier} onChange={setTier} />,
    upgrade: (
      <Button
        label={upgradeLabel}
        onPress={() => router.navigate('/paywall')}
        testID="unlock-premium"
      />
    ),
  };
}
