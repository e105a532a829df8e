import { getWidgetInfo } from 'react-native-android-widget';

import WIDGETS from './android/widgets.json';

export async function hasPlacedWidget(): Promise<boolean> {
  const placed = await Promise.all(Object.values(WIDGETS).map(({ name }) => getWidgetInfo(name)));
  return placed.flat().length > 0;
}
