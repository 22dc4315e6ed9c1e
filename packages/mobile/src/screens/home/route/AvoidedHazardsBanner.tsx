// What the route with fewer hazards avoids, and what that costs.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/feedback/Banner';
import { useMapScene } from '../../../components/map/mapScene';
import { useSheetTopInset } from '../../../components/map/sheetDetents';
import { AppText } from '../../../components/text/AppText';
import {
  formatExtraTime,
  formatHazardCounts,
} from '../../../domain/routeComparison';
import type { RoutePreview } from './useRoutePreview';

export function AvoidedHazardsBanner({ preview }: { preview: RoutePreview }) {
  const topInset = useSheetTopInset();
  // At the sheet's full height, SOS occupies the banner's position.
  const isSheetFull = useStore(
    useMapScene().store,
    state => state.sheetHeight >= state.layoutHeight - topInset
  );
  const fastestRoute = preview.routes.find(({ kind }) => kind === 'fastest');
  const saferRoute = preview.routes.find(({ kind }) => kind === 'fewerHazards');
  if (!fastestRoute || !saferRoute || isSheetFull) return null;

  const isSelected = saferRoute === preview.selectedRoute;
  const hazards = formatHazardCounts(saferRoute.avoidedHazards);
  return (
    <Banner
      icon={ShieldCheck}
      tone="success"
      title={`${isSelected ? 'This' : 'Another'} route avoids ${hazards}`}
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
