import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useConsent } from '@/hooks/useConsent';
import { useMoment } from '@/hooks/useMoment';
import { formatClock, formatDay } from '@/lib/calendar/format';
import { dayAt } from '@/lib/calendar/zone';
import type { Answer, Origin, Purpose } from '@/lib/consent/decisions';

import { GrowingGroup } from './GrowingGroup';

const TITLES: Record<Purpose, Record<Answer, string>> = {
  tracking: { granted: 'Tracking allowed', denied: 'Tracking refused', unknown: 'Tracking unset' },
  sharing: { granted: 'Sharing allowed', denied: 'Sharing refused', unknown: 'Sharing unset' },
};

const ORIGINS: Record<Origin, string> = {
  app: 'In this app',
  prompt: 'In the iOS prompt',
  system: 'From iOS Settings',
  browser: 'By Global Privacy Control',
  interrupted: 'Chosen earlier, and noted at this launch',
  outdated: 'The question has changed',
};

export function ChoiceHistory(): ReactElement {
  const { decisions } = useConsent();
  const { timeZone, locale } = useMoment();

  return (
    <GrowingGroup
      title="History of your choices"
      footer="It stays on this device, and Delete all data clears it."
      empty="You have not chosen yet, which counts as no."
      items={[...decisions].reverse()}
      rowOf={({ purpose, answer, at, origin, notice }, index) => {
        const time = `${formatDay(dayAt(at, timeZone), locale, 'full')}, ${formatClock(at, timeZone)}`;
        return (
          <Row
            key={index}
            title={TITLES[purpose][answer]}
            subtitle={`${time} · ${ORIGINS[origin]} · Notice\u00a0${notice}`}
            testID="decision"
          />
        );
      }}
      testID="history"
    />
  );
}
