import type { ReactElement } from 'react';
import {
  FlexWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { deviceClock } from '@/lib/clock/device-clock';
import { deviceLocale } from '@/lib/locale/device-locale';
import { type Palette, PALETTES } from '@/lib/theme/tokens';

import {
  ageOf,
  datedTitles,
  type FigureName,
  FIGURES_OF,
  type Message,
  spokenMessage,
  spokenSummary,
  UNREADABLE_MESSAGE,
  widgetMessage,
} from '../captions';
import { pickFrame } from '../pick-frame';
import type { SnapshotContent } from '../snapshot';
import { HOME_SIZES, type HomeSize } from '../widget-kinds';
import { footnoteOf, starred } from './footnote';
import { Chart, Ground, Line, PADDING } from './widget-parts';
import WIDGETS from './widgets.json';

/** What the large widget needs for all but its chart. */
const LARGE_TEXT_HEIGHT = 210;

/** Below this, a widget with a label and a warning has room only for smaller figures. */
const ROOMY_HEIGHT = 140;

function drawMessage(message: Message, palette: Palette): ReactElement {
  return (
    <Ground palette={palette} spoken={spokenMessage(message)}>
      <Line
        text={message.title}
        size={17}
        color={palette.text}
        fontWeight="600"
        textAlign="center"
      />
      <Line text={message.text} size={13} color={palette.muted} textAlign="center" />
    </Ground>
  );
}

function drawFigures(
  size: HomeSize,
  { width, height }: WidgetInfo,
  snapshot: SnapshotContent,
  palette: Palette
): ReactElement {
  const shown = pickFrame(snapshot, deviceClock.now());
  const titles = datedTitles(shown.day, deviceLocale().tag);
  const names = FIGURES_OF[size];
  const age = ageOf(shown);
  const caveat = footnoteOf(snapshot, shown, names);
  const chartHeight = height - LARGE_TEXT_HEIGHT;
  const hasChart = size === 'large' && shown.sparkline.points.length > 0 && chartHeight >= 24;

  const row = (inRow: readonly FigureName[], fontSize: number): ReactElement => (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: 12 }}>
      {inRow.map((name) => (
        <FlexWidget key={name} style={{ width: 0, flex: 1 }}>
          <Line text={titles[name]} size={12} color={palette.muted} fontWeight="500" />
          <Line
            text={starred(shown[name], inRow.length)}
            size={fontSize}
            color={palette.text}
            fontWeight="700"
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
  const space = <FlexWidget style={{ flex: 1 }} />;

  return (
    <Ground palette={palette} spoken={spokenSummary(snapshot, shown, names, titles)}>
      {size === 'large' ? row(['today'], 36) : row(names, height < ROOMY_HEIGHT ? 20 : 30)}
      {space}
      {size === 'large' && row(['month', 'last28', 'mrr'], 18)}
      {size === 'large' && space}
      {hasChart && (
        <Chart
          sparkline={shown.sparkline}
          width={width - 2 * PADDING}
          height={chartHeight}
          color={palette.chart}
        />
      )}
      {size === 'large' && space}
      {caveat !== '' && <Line text={caveat} size={12} color={palette.warning} fontWeight="500" />}
      {age && (
        <Line text={age.text} size={12} color={age.isWarning ? palette.warning : palette.muted} />
      )}
    </Ground>
  );
}

/** Both themes, so that the launcher can switch without the app. Null: storage is unreadable. */
export function drawWidget(
  info: WidgetInfo,
  snapshot: SnapshotContent | null
): WidgetRepresentation {
  const size = HOME_SIZES.find((it) => WIDGETS[it].name === info.widgetName) ?? 'small';
  function draw(palette: Palette): ReactElement {
    if (!snapshot) return drawMessage(UNREADABLE_MESSAGE, palette);
    const message = widgetMessage(size, snapshot);
    return message ? drawMessage(message, palette) : drawFigures(size, info, snapshot, palette);
  }
  return { light: draw(PALETTES.light), dark: draw(PALETTES.dark) };
}
