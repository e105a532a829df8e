import { deviceLocale } from '@/lib/locale/device-locale';
import { deliver } from '@/lib/snapshot/deliver';
import { createPublisher, type Publisher } from '@/lib/snapshot/publisher';

import { runtime } from './app-runtime';

/** The one publisher that the screens, the background task and the widgets share. */
export const publisher: Publisher = createPublisher(runtime, deliver, () => deviceLocale().tag);
