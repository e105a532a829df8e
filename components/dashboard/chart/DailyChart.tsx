import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Caveat } from '@/components/ui/Caveat';
import { Divider } from '@/components/ui/Divider';
import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useMoment';
import { dailyChartOf, describeDay } from '@/lib/overview/daily';
import type { Overview } from '@/lib/overview/overview';

import { AreaLine } from './AreaLine';
import { DAY_COUNT, PLOT_HEIGHT } from './chart-size';
import { DayCursor } from './DayCursor';
import { DayPicker } from './DayPicker';
import { DaySplit } from './DaySplit';
import { TickLabels, TickLines } from './ValueAxis';

interface DailyChartProps {
  overview: Overview;
}

export function DailyChart({ overview }: DailyChartProps): ReactElement {
  const locale = useLocale();
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState<number | null>(null);
  const chart = useMemo(() => dailyChartOf(overview, locale), [overview, locale]);
  const shown = chart.days[picked ?? DAY_COUNT - 1];
  const day = useMemo(
    () => shown && describeDay(overview, shown, locale),
    [overview, shown, locale]
  );
  const reading = picked === null ? null : day;

  return (
    <Card className="gap-4 p-5" testID="daily-chart">
      <View className="flex-row items-center gap-2">
        <View className="min-w-0 flex-1 gap-0.5">
          <Text level={2} variant="label" tone="muted" testID="chart-day">
            {reading?.title ?? 'Daily average, last 28 days'}
          </Text>
          <FittedText variant="figure" numeric testID="chart-amount">
            {reading?.text ?? chart.average}
          </FittedText>
        </View>
        {reading && (
          <IconButton
            variant="filled"
            glyph={X}
            label="Close this day"
            onPress={() => setPicked(null)}
          />
        )}
      </View>
      <View className="flex-row gap-2 pt-1">
        <TickLabels ticks={chart.ticks} />
        <View className="min-w-0 flex-1 gap-2">
          <View
            style={{ height: PLOT_HEIGHT }}
            onLayout={({ nativeEvent }) =>
              setWidth((before) => nativeEvent.layout.width || before)
            }>
            <TickLines ticks={chart.ticks} />
            {width > 0 && chart.levels.length > 0 && (
              <AreaLine levels={chart.levels} width={width} />
            )}
            {picked !== null && <DayCursor index={picked} level={chart.levels[picked]} />}
            <DayPicker
              width={width}
              index={picked}
              onPick={setPicked}
              summary={chart.summary}
              valueText={day?.spoken ?? ''}
            />
          </View>
          <View aria-hidden className="flex-row justify-between">
            {chart.dayLabels.map((label) => (
              <Text
                key={label}
                variant="caption"
                tone="muted"
                allowFontScaling={false}
                className="text-[11px]">
                {label}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <Caveat text={reading ? reading.caveat : chart.caveat} />
      {reading && reading.shares.length > 0 && (
        <>
          <Divider />
          <DaySplit shares={reading.shares} />
        </>
      )}
    </Card>
  );
}
