// The places that match the search text.

import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Divider } from '../../../components/layout/Divider';
import { AppText } from '../../../components/text/AppText';
import { formatDistance } from '../../../domain/formatting';
import { useRegion } from '../../../hooks/useRegion';
import { useSetting } from '../../../hooks/useSetting';
import type { Place } from '../../../services/api/places';
import { describeRoutingError } from '../route/describeRoutingError';
import { PLACE_ICONS } from './placeIcons';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './usePlaceSearch';

interface PlaceResultsProps {
  text: string;
  onSelect: (place: Place) => void;
  onChooseOnMap: () => void;
  /** The other ways to choose a place, shown when the search fails. */
  fallback: ReactNode;
}

export function PlaceResults({
  text,
  onSelect,
  onChooseOnMap,
  fallback,
}: PlaceResultsProps) {
  const search = usePlaceSearch(text);
  const [units] = useSetting('units');
  const region = useRegion();

  if (search.error && !search.data && !search.isFetching) {
    return (
      <>
        <Notice
          {...describeRoutingError(search.error, () => void search.refetch())}
        />
        {fallback}
      </>
    );
  }
  return (
    <QueryContent query={search}>
      {({ query, places }) =>
        places.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No places found"
            message={`Nothing ${region ? `in ${region.name} ` : ''}matches “${query}”. Try fewer words, or choose the point on the map.`}
            action={{ label: 'Choose on the map', onPress: onChooseOnMap }}
          />
        ) : (
          <View>
            {places.map((place, index) => (
              <View key={place.id}>
                {index > 0 && <Divider />}
                <PlaceRow
                  icon={PLACE_ICONS[place.category]}
                  name={place.name}
                  detail={place.address}
                  trailing={
                    place.distanceMeters !== null && (
                      <AppText
                        variant="detail"
                        color="textSecondary"
                        style={styles.distance}
                      >
                        {formatDistance(place.distanceMeters, units)}
                      </AppText>
                    )
                  }
                  onPress={() => onSelect(place)}
                />
              </View>
            ))}
          </View>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({ distance: { flexShrink: 0 } });
