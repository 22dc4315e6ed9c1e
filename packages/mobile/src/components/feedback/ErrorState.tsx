// A failed load, with the reason and a retry.

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const isOffline = hasErrorCode(error, 'network_error');
  const title = isOffline ? 'No connection' : 'Couldn’t load this';
  useAnnouncement(title);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CloudAlert}
      tone="neutral"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
