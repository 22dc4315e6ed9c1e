// What the user must see on any screen, most urgent first.

import { IncomingAlertBanner } from '../screens/activity/IncomingAlertBanner';
import { HazardWarningBanner } from '../screens/hazards/HazardWarningBanner';
import { ShareStatusChip } from '../screens/home/share/ShareStatusChip';
import { PanicBanner } from '../screens/panic/PanicBanner';
import { TripBanner } from '../screens/trips/TripBanner';
import { OfflineBanner } from './OfflineBanner';

export const STATUS_BANNERS = [
  <HazardWarningBanner key="hazard" />,
  <PanicBanner key="panic" />,
  <IncomingAlertBanner key="incomingAlert" />,
  <TripBanner key="trip" />,
  <OfflineBanner key="offline" />,
  <ShareStatusChip key="share" />,
];
