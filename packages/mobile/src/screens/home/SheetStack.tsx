// One component per sheet content. Covered content stays mounted, so a form
// keeps its input and a trail stays on the map.

import { useStore } from 'zustand';
import { SheetActiveContext } from '../../components/map/mapScene';
import { useServices } from '../../context/ServicesContext';
import type { SheetContent } from '../../stores/homeSheet';
import { AmenitiesSheet } from './amenities/AmenitiesSheet';
import { NavigationSheet } from './guidance/NavigationSheet';
import { HazardReportForm } from './hazards/HazardReportForm';
import { HazardSheet } from './hazards/HazardSheet';
import { HotspotSheet } from './hazards/HotspotSheet';
import { MenuSheet } from './menu/MenuSheet';
import { PlaceSearchSheet } from './places/PlaceSearchSheet';
import { PointPickerSheet } from './places/PointPickerSheet';
import { RoutePreviewSheet } from './route/RoutePreviewSheet';
import { ShareMovementSheet } from './share/ShareMovementSheet';
import { ActiveTripSheet } from './trip/ActiveTripSheet';
import { PlanTripSheet } from './trip/PlanTripSheet';

function renderContent(content: SheetContent, onClose: () => void) {
  switch (content.kind) {
    case 'menu':
      return <MenuSheet />;
    case 'placeSearch':
      return <PlaceSearchSheet {...content} onClose={onClose} />;
    case 'pointPicker':
      return <PointPickerSheet {...content} onClose={onClose} />;
    case 'amenities':
      return <AmenitiesSheet {...content} onClose={onClose} />;
    case 'routePreview':
      return <RoutePreviewSheet {...content} onClose={onClose} />;
    case 'navigation':
      return <NavigationSheet />;
    case 'planTrip':
      return <PlanTripSheet {...content} onClose={onClose} />;
    case 'activeTrip':
      return <ActiveTripSheet {...content} onClose={onClose} />;
    case 'shareMovement':
      return <ShareMovementSheet {...content} onClose={onClose} />;
    case 'reportHazard':
      return <HazardReportForm {...content} onClose={onClose} />;
    case 'hazard':
      return <HazardSheet {...content} onClose={onClose} />;
    case 'hotspot':
      return <HotspotSheet {...content} onClose={onClose} />;
  }
}

export function SheetStack() {
  const { homeSheet } = useServices();
  const entries = useStore(homeSheet.store, state => state.entries);
  return entries.map(({ key, content }, index) => (
    <SheetActiveContext key={key} value={index === entries.length - 1}>
      {renderContent(content, () => homeSheet.closeSheet(content.kind))}
    </SheetActiveContext>
  ));
}
