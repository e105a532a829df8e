// One import point for both. The web build loads at launch whatever two separate chunks share.
export { WatchSettings } from './watch/WatchSettings';
export { WidgetGallery } from './widgets/WidgetGallery';
