// A short message about an action's result. Pressing it dismisses it.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { Toast } from '../../stores/feedback';
import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

interface ToastBannerProps extends Toast {
  onDismiss: () => void;
}

const ICONS = { success: CircleCheck, warning: CircleAlert, neutral: Info };

export function ToastBanner({ tone, message, onDismiss }: ToastBannerProps) {
  useAnnouncement(message);
  return (
    <Banner
      icon={ICONS[tone]}
      tone={tone}
      title={message}
      onPress={onDismiss}
    />
  );
}
