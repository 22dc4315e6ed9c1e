// The sheet's resting content: search, and the entry to each feature.

import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import { IconButton } from '../../../components/controls/IconButton';
import { Row } from '../../../components/layout/Row';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsNarrowPhone } from '../../../components/layout/useIsNarrowPhone';
import { MapSlot } from '../../../components/map/MapSlot';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useCameraFollowing } from '../../../components/map/useCameraFollowing';
import { useServices } from '../../../context/ServicesContext';
import { usePermission } from '../../../hooks/usePermission';
import { useSetting } from '../../../hooks/useSetting';
import { PotholeReviewRow } from '../hazards/PotholeReviewRow';
import { TrafficLegend } from '../traffic/TrafficLegend';
import { TrafficToggle } from '../traffic/TrafficToggle';
import { UserCamera } from '../UserCamera';
import { ContactsReadyChip } from './ContactsReadyChip';
import { FeatureCard } from './FeatureCard';
import { FeatureShortcut } from './FeatureShortcut';
import { LocationPermissionNotice } from './LocationPermissionNotice';
import { LongPressMenu } from './LongPressMenu';
import { PlaceSearchButton } from './PlaceSearchButton';

export function MenuSheet() {
  const navigation = useNavigation();
  const { openSheet } = useServices().homeSheet;
  const { isFollowing, resumeFollowing } = useCameraFollowing();
  const { isGranted, ensurePermission } = usePermission('location');
  const [isTrafficOn] = useSetting('isTrafficOn');
  const isNarrow = useIsNarrowPhone();
  const isMapShort = useIsLargeText() || isNarrow;

  async function handleLocate() {
    if (await ensurePermission()) resumeFollowing();
  }

  function handleSearch() {
    openSheet({
      kind: 'placeSearch',
      title: 'Where to?',
      onSelect: destination => openSheet({ kind: 'routePreview', destination }),
    });
  }

  function openList(screen: 'DriverList' | 'TourList') {
    navigation.navigate('Tabs', { screen: 'Map', params: { screen } });
  }

  return (
    <>
      <MapSlot name="top">
        {/* A short map has room for only one of the two. */}
        {!(isMapShort && isTrafficOn) && <ContactsReadyChip />}
        <TrafficLegend />
      </MapSlot>
      <MapSlot name="controls">
        <TrafficToggle />
        <IconButton
          icon={Navigation}
          label="Show my position"
          variant="map"
          color={isFollowing && isGranted ? 'accent' : 'text'}
          onPress={handleLocate}
        />
        <IconButton
          icon={MapPinPlus}
          label="Report hazard"
          variant="map"
          onPress={() => openSheet({ kind: 'reportHazard' })}
        />
      </MapSlot>
      <LongPressMenu />
      {isFollowing && <UserCamera />}
      <SheetPanel
        size="collapsible"
        isAboveTabBar
        header={<PlaceSearchButton onPress={handleSearch} />}
      >
        <LocationPermissionNotice />
        <PotholeReviewRow />
        <Row align="stretch" wraps>
          <FeatureCard
            icon={Route}
            title="Plan trip"
            subtitle="With a check-in"
            onPress={() => openSheet({ kind: 'planTrip' })}
          />
          <FeatureCard
            icon={Radio}
            title="Share movement"
            subtitle="Live, with contacts"
            onPress={() => openSheet({ kind: 'shareMovement' })}
          />
        </Row>
        <Row gap="xs" wraps>
          <FeatureShortcut
            icon={Fuel}
            label="Amenities"
            onPress={() => openSheet({ kind: 'amenities' })}
          />
          <FeatureShortcut
            icon={CarFront}
            label="Drivers"
            onPress={() => openList('DriverList')}
          />
          <FeatureShortcut
            icon={Bus}
            label="Tours"
            onPress={() => openList('TourList')}
          />
          <FeatureShortcut
            icon={GraduationCap}
            label="Quiz"
            onPress={() => navigation.navigate('Quiz')}
          />
        </Row>
      </SheetPanel>
    </>
  );
}
