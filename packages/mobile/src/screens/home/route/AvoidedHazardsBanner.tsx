// What the route with fewer hazards avoids, and what that costs.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { AppText } from '../../../components/text/AppText';
import {
  formatExtraTime,
  formatHazardCounts,
} from '../../../domain/routeComparison';
import type { RoutePreview } from './useRoutePreview';

export function AvoidedHazardsBanner({ preview }: { preview: RoutePreview }) {
  const fastestRoute = preview.routes.find(({ kind }) => kind === 'fastest');
  const saferRoute = preview.routes.find(({ kind }) => kind === 'fewerHazards');
  if (!fastestRoute || !saferRoute) return null;

  const isSelected = saferRoute === preview.selectedRoute;
  const extraTime = formatExtraTime(
    saferRoute.durationSeconds,
    fastestRoute.durationSeconds
  );
  return (
    <Banner
      icon={ShieldCheck}
      tone="success"
      title={
        isSelected
          ? 'This route has fewer hazards'
          : 'Another route has fewer hazards'
      }
      message={`${extraTime}, avoids ${formatHazardCounts(saferRoute.avoidedHazards)}`}
      trailing={
        !isSelected && (
          <AppText
            variant="compact"
            weight="semiBold"
            color="accent"
            style={styles.action}
          >
            Use it
          </AppText>
        )
      }
      onPress={
        isSelected ? undefined : () => preview.selectRoute('fewerHazards')
      }
    />
  );
}

const styles = StyleSheet.create({ action: { flexShrink: 0 } });
