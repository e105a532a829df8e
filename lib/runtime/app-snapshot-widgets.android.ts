import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { drawWidget } from '@/lib/snapshot/android/draw-widget';

import { publisher } from './app-snapshot';

/** The system asks when a widget is added or resized, and about every 30 minutes. */
export function registerWidgets(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(drawWidget(widgetInfo, await publisher.read().catch(() => null)));
  });
}
