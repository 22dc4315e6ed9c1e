// The places that the user chose before, or a hint at what search finds.

import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TextLink } from '../../../components/controls/TextLink';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Section } from '../../../components/layout/Section';
import { useServices } from '../../../context/ServicesContext';
import type { RecentPlace } from '../../../stores/places';
import { PlaceRow } from './PlaceRow';

interface RecentPlacesProps {
  showsHint: boolean;
  onSelect: (place: RecentPlace) => void;
}

export function RecentPlaces({ showsHint, onSelect }: RecentPlacesProps) {
  const { places } = useServices();
  const recentPlaces = useStore(places.store, state => state.value);

  if (!recentPlaces) {
    if (!showsHint) return null;
    return (
      <EmptyState
        icon={Search}
        tone="neutral"
        title="Find a place"
        message="Type a name, a street or an address. Places you choose are listed here next time."
      />
    );
  }
  return (
    <Section
      title="Recent"
      accessory={<TextLink label="Clear" onPress={places.clearRecentPlaces} />}
    >
      <View>
        {recentPlaces.map(place => (
          <PlaceRow
            key={`${place.lat},${place.lng}`}
            icon={History}
            tone="neutral"
            name={place.name}
            detail={place.address}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    </Section>
  );
}
