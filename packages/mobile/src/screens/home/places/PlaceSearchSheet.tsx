// Finds a place by text, among recent places, or on the map.

import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchField } from '../../../components/controls/SearchField';
import { TextLink } from '../../../components/controls/TextLink';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useServices } from '../../../context/ServicesContext';
import type { NamedPlace, SheetProps } from '../../../stores/homeSheet';
import type { RecentPlace } from '../../../stores/places';
import { CurrentLocationRow } from './CurrentLocationRow';
import { PlaceResults } from './PlaceResults';
import { PlaceRow } from './PlaceRow';
import { RecentPlaces } from './RecentPlaces';

const MAX_QUERY_LENGTH = 100;

export function PlaceSearchSheet({
  title,
  offersCurrentLocation,
  onSelect,
  onClose,
}: SheetProps<'placeSearch'>) {
  const { homeSheet, places } = useServices();
  const [text, setText] = useState('');
  const query = text.trim();

  function handleClose() {
    Keyboard.dismiss();
    onClose();
  }

  function handleSelect({ name, lat, lng }: NamedPlace) {
    handleClose();
    onSelect({ name, lat, lng });
  }

  function handleSelectListedPlace(place: RecentPlace) {
    places.addRecentPlace(place);
    handleSelect(place);
  }

  function handleChooseOnMap() {
    Keyboard.dismiss();
    homeSheet.openSheet({
      kind: 'pointPicker',
      title: 'Choose on the map',
      onSelect: handleSelect,
    });
  }

  const searchRow = (
    <Row gap="m">
      <Column isFlexible>
        <SearchField
          autoFocus
          label={title}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
        />
      </Column>
      <TextLink label="Cancel" onPress={handleClose} />
    </Row>
  );

  const suggestions = (
    <>
      <View>
        {offersCurrentLocation && (
          <CurrentLocationRow onSelect={handleSelect} />
        )}
        <PlaceRow
          icon={MapPinned}
          name="Choose on the map"
          onPress={handleChooseOnMap}
        />
      </View>
      <RecentPlaces showsHint={!query} onSelect={handleSelectListedPlace} />
    </>
  );

  return (
    <SheetPanel size="full" header={searchRow} onClose={handleClose}>
      {query ? (
        <PlaceResults
          text={query}
          onSelect={handleSelectListedPlace}
          onChooseOnMap={handleChooseOnMap}
          fallback={suggestions}
        />
      ) : (
        suggestions
      )}
    </SheetPanel>
  );
}
