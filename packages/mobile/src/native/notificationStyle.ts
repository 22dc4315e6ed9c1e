// The look that all of the app's Android notifications share.

import { lightPalette } from '../theme/palette';

/** A drawable that scripts/generateIcons.ts renders. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';

export const NOTIFICATION_COLOR = lightPalette.accent;
