// What the route with fewer hazards avoids, and what that costs: a banner on the
// map, or a line in the sheet where a banner would hide the route.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/feedback/Banner';
import { useMapScene } from '../../../components/map/mapScene';
import { AppText } from '../../../components/text/AppText';
import {
  formatExtraTime,
  formatHazardCounts,
} from '../../../domain/routeComparison';
import type { RoutePreview } from './useRoutePreview';

interface AvoidedHazardsProps {
  preview: RoutePreview;
  /** Of the two placements, only the one that fits renders. */
  placement: 'map' | 'sheet';
}

const MIN_MAP_HEIGHT_FOR_BANNER = 240;
const MAX_FONT_SCALE_FOR_BANNER = 1.3;

export function AvoidedHazards({ preview, placement }: AvoidedHazardsProps) {
  const { fontScale } = useWindowDimensions();
  const isMapTall = useStore(
    useMapScene().store,
    state => state.layoutHeight - state.sheetHeight >= MIN_MAP_HEIGHT_FOR_BANNER
  );
  const fittingPlacement =
    isMapTall && fontScale <= MAX_FONT_SCALE_FOR_BANNER ? 'map' : 'sheet';
  const fastestRoute = preview.routes.find(({ kind }) => kind === 'fastest');
  const saferRoute = preview.routes.find(({ kind }) => kind === 'fewerHazards');
  if (!fastestRoute || !saferRoute || placement !== fittingPlacement)
    return null;

  const isSelected = saferRoute === preview.selectedRoute;
  const hazards = formatHazardCounts(saferRoute.avoidedHazards);
  const title = `${isSelected ? 'This' : 'Another'} route avoids ${hazards}`;
  if (placement === 'sheet') {
    return (
      <AppText variant="detail" weight="medium" color="success">
        {title}
      </AppText>
    );
  }
  return (
    <Banner
      icon={ShieldCheck}
      tone="success"
      title={title}
      trailing={
        <AppText variant="compact" color="textSecondary" style={styles.time}>
          {formatExtraTime(
            saferRoute.durationSeconds,
            fastestRoute.durationSeconds
          )}
        </AppText>
      }
      onPress={
        isSelected ? undefined : () => preview.selectRoute('fewerHazards')
      }
    />
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
