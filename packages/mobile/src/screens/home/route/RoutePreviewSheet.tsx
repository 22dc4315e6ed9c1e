// The routes to a destination, from which navigation or a planned trip starts.

import Navigation2 from 'lucide-react-native/icons/navigation-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { useServices } from '../../../context/ServicesContext';
import { useApproximateLocation } from '../../../hooks/useApproximateLocation';
import { usePermission } from '../../../hooks/usePermission';
import type { NamedPlace, SheetProps } from '../../../stores/homeSheet';
import { CURRENT_LOCATION_NAME } from '../places/CurrentLocationRow';
import { DirectionsRow } from './DirectionsRow';
import { EndpointsCard } from './EndpointsCard';
import { RouteLayers } from './RouteLayers';
import { RouteOptions } from './RouteOptions';
import { RouteStepList } from './RouteStepList';
import { TripModeTabs } from './TripModeTabs';
import { useMissingLocationNotice } from './useMissingLocationNotice';
import { useRoutePreview } from './useRoutePreview';

export function RoutePreviewSheet({
  destination: initialDestination,
  mode: initialMode = 'drive',
  onClose,
}: SheetProps<'routePreview'>) {
  const { guidance, homeSheet } = useServices();
  const { ensurePermission } = usePermission('location');
  const isLargeText = useIsLargeText();
  const [mode, setMode] = useState(initialMode);
  const [destination, setDestination] = useState(initialDestination);
  const [chosenOrigin, setChosenOrigin] = useState<NamedPlace>();
  const [showsSteps, setShowsSteps] = useState(false);
  const currentLocation = useApproximateLocation();
  const origin = chosenOrigin ?? currentLocation;
  const preview = useRoutePreview({ origin, destination, mode });
  const route = preview.selectedRoute;
  const locationNotice = useMissingLocationNotice(
    'The route starts from your position, unless you choose a starting point.'
  );

  async function handleStart() {
    if (route && (await ensurePermission())) {
      guidance.startGuidance({ destination, mode, route });
    }
  }

  function handleAddCheckIn() {
    homeSheet.openSheet({
      kind: 'planTrip',
      origin: chosenOrigin,
      destination,
      mode,
      routeKind: route?.kind,
    });
  }

  function handleChangeOrigin() {
    homeSheet.openSheet({
      kind: 'placeSearch',
      title: 'Where from?',
      offersCurrentLocation: true,
      onSelect: setChosenOrigin,
    });
  }

  function handleChangeDestination() {
    homeSheet.openSheet({
      kind: 'placeSearch',
      title: 'Where to?',
      onSelect: setDestination,
    });
  }

  const checkInButton = (
    <Button
      label="Add a check-in"
      variant="secondary"
      icon={ShieldCheck}
      onPress={handleAddCheckIn}
    />
  );
  // With large text, a second fixed button would leave the routes no room.
  const actions = (
    <Row wraps>
      {!isLargeText && (
        <View style={styles.checkInButton}>{checkInButton}</View>
      )}
      <View style={styles.startButton}>
        <Button
          label="Start"
          icon={Navigation2}
          isDisabled={!route}
          onPress={handleStart}
        />
      </View>
    </Row>
  );

  const directionsRow = route && (
    <DirectionsRow
      stepCount={route.steps.length}
      isExpanded={showsSteps}
      onPress={() => setShowsSteps(!showsSteps)}
    />
  );
  const overview = (
    <>
      {origin ? (
        <RouteOptions preview={preview} />
      ) : (
        <Notice {...locationNotice} />
      )}
      <EndpointsCard
        origin={{
          name:
            chosenOrigin?.name ??
            (origin ? CURRENT_LOCATION_NAME : 'Choose a starting point'),
          isPlaceholder: !origin,
          onPress: handleChangeOrigin,
        }}
        destination={{
          name: destination.name,
          onPress: handleChangeDestination,
        }}
      >
        {directionsRow}
      </EndpointsCard>
      {isLargeText && checkInButton}
    </>
  );

  return (
    <>
      <RouteLayers preview={preview} destination={destination} />
      <SheetPanel
        // The steps and the overview each start scrolled to the top.
        key={showsSteps ? 'steps' : 'overview'}
        size={showsSteps && route ? 'full' : 'content'}
        title={destination.name}
        onClose={onClose}
        header={
          <TripModeTabs
            mode={mode}
            onChange={setMode}
            durationsByMode={preview.durationsByMode}
          />
        }
        footer={actions}
      >
        {showsSteps && route ? (
          <>
            <Card isPadded={false}>{directionsRow}</Card>
            <RouteStepList
              steps={route.steps}
              destinationName={destination.name}
            />
          </>
        ) : (
          overview
        )}
      </SheetPanel>
    </>
  );
}

const styles = StyleSheet.create({
  checkInButton: { flexGrow: 1 },
  startButton: { flexGrow: 6 },
});
