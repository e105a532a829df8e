import { requestWidgetUpdate } from 'react-native-android-widget';

import { drawWidget } from './android/draw-widget';
import WIDGETS from './android/widgets.json';
import type { WidgetSnapshot } from './snapshot';

/** Android stores no snapshot: its widgets are pictures, and there is no watch app. */
export async function deliver(forWidgets: WidgetSnapshot): Promise<void> {
  await Promise.all(
    Object.values(WIDGETS).map(({ name }) =>
      requestWidgetUpdate({ widgetName: name, renderWidget: (it) => drawWidget(it, forWidgets) })
    )
  );
}
