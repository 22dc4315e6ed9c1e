// Plan trip: the route, the times and who a missed check-in alerts.

import { useState } from 'react';
import { useIsCompactLayout } from '../../../components/layout/useIsCompactLayout';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { AppText } from '../../../components/text/AppText';
import type { SheetProps } from '../../../stores/homeSheet';
import { RouteLayers } from '../route/RouteLayers';
import { RouteOptions } from '../route/RouteOptions';
import { TripModeTabs } from '../route/TripModeTabs';
import { UserCamera } from '../UserCamera';
import { DriverPickerPanel } from './DriverPickerPanel';
import { PlanTripFooter } from './PlanTripFooter';
import { TripAlertsPanel } from './TripAlertsPanel';
import { TripPermissionNotice } from './TripPermissionNotice';
import { TripPlanCard } from './TripPlanCard';
import { useEndpointSearch } from './useEndpointSearch';
import { useTripForm } from './useTripForm';
import { useTripSubmit } from './useTripSubmit';

export function PlanTripSheet(props: SheetProps<'planTrip'>) {
  const [panel, setPanel] = useState<'plan' | 'alerts' | 'driver'>('plan');
  const form = useTripForm(props);
  const search = useEndpointSearch(form);
  const showAlertsPanel = () => setPanel('alerts');
  const submission = useTripSubmit(form, {
    onChooseContacts: showAlertsPanel,
    onSaved: props.onClose,
  });
  const { preview, destination } = form;
  // Where both do not fit, the times and contacts come before the routes.
  const areRoutesFirst = !useIsCompactLayout() && !preview.error;
  const routeOptions = <RouteOptions preview={preview} />;

  return (
    <>
      {panel === 'plan' && (
        <RouteLayers preview={preview} destination={destination ?? null} />
      )}
      {!destination && <UserCamera />}
      {panel === 'plan' && (
        <SheetPanel
          title="Plan trip"
          onClose={props.onClose}
          header={
            <TripModeTabs
              mode={form.mode}
              onChange={form.setMode}
              durationsByMode={preview.durationsByMode}
            />
          }
          footer={
            <PlanTripFooter
              form={form}
              {...submission}
              onChooseDestination={search.chooseDestination}
            />
          }
        >
          {areRoutesFirst && routeOptions}
          <TripPlanCard
            form={form}
            search={search}
            onEditAlerts={showAlertsPanel}
          />
          {!areRoutesFirst && routeOptions}
          {preview.error && (
            <AppText variant="detail" color="textSecondary">
              Check-in alerts need no route, only your arrival time.
            </AppText>
          )}
          <TripPermissionNotice />
        </SheetPanel>
      )}
      {panel === 'alerts' && (
        <TripAlertsPanel
          form={form}
          onChooseDriver={() => setPanel('driver')}
          onClose={() => setPanel('plan')}
        />
      )}
      {panel === 'driver' && (
        <DriverPickerPanel
          driverId={form.driverId}
          onChange={form.setDriverId}
          onClose={showAlertsPanel}
        />
      )}
    </>
  );
}
