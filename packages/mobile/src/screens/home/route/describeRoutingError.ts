import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { NoticeProps } from '../../../components/feedback/Notice';
import { hasErrorCode } from '../../../services/api/ApiError';
import { getErrorMessage } from '../../../services/api/errorMessages';

/** Offers a retry only where the same request may succeed. */
export function describeRoutingError(
  error: unknown,
  onRetry: () => void
): NoticeProps {
  const tone = 'warning';
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'no_route')) {
    return { tone, icon: RouteOff, title: 'No route found', message };
  }
  if (hasErrorCode(error, 'outside_covered_area')) {
    return {
      tone,
      icon: MapPinOff,
      title: 'Outside the covered area',
      message,
    };
  }
  const action = { label: 'Try again', onPress: onRetry };
  return hasErrorCode(error, 'network_error')
    ? { tone, icon: WifiOff, title: 'No connection', message, action }
    : { tone, icon: CloudAlert, title: 'Couldn’t load this', message, action };
}
