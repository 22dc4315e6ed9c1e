// Leads back to an SOS that is in progress, or whose end is not yet sent.

import { useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { useStore } from 'zustand';
import { Banner } from '../../components/feedback/Banner';
import { Icon } from '../../components/text/Icon';
import { useServices } from '../../context/ServicesContext';
import { isEmergency } from '../../domain/panic';
import { getEmergencyTitle, usePanicStatus } from './usePanicStatus';

function EmergencyBanner({ onPress }: { onPress: () => void }) {
  return (
    <Banner
      icon={Siren}
      tone="emergency"
      title={getEmergencyTitle(usePanicStatus())}
      trailing={<Icon icon={ChevronRight} size={18} color="onSolid" />}
      onPress={onPress}
    />
  );
}

export function PanicBanner() {
  const { panic } = useServices();
  const phase = useStore(panic.store, state => state.phase);
  if (useRoute().name === 'PanicActive') return null;
  if (isEmergency(phase)) {
    return <EmergencyBanner onPress={panic.showPanicScreen} />;
  }
  if (phase !== 'resolving') return null;
  return (
    <Banner
      icon={Clock}
      tone="warning"
      title="“I’m safe” isn’t sent yet"
      trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
      onPress={panic.showPanicScreen}
    />
  );
}
