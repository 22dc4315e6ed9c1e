// Shows over the map, under every other sheet, that a share is active.

import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { useServices } from '../../../context/ServicesContext';
import { useActiveShare } from '../../../hooks/useActiveShare';
import { useTopSheetKind } from '../../../hooks/useTopSheet';
import type { ActiveShare } from '../../../stores/sharing';
import { useShareStatus } from './useShareStatus';

export function ShareStatusChip() {
  const share = useActiveShare();
  const sheetKind = useTopSheetKind();
  if (!share || sheetKind === null || sheetKind === 'shareMovement')
    return null;
  return <ActiveShareChip share={share} />;
}

function ActiveShareChip({ share }: { share: ActiveShare }) {
  const { homeSheet } = useServices();
  const { pauseReason, timeLeft } = useShareStatus(share);
  const state = pauseReason ? 'Sharing, not updating' : 'Sharing live';
  return (
    <View style={styles.chip}>
      <Banner
        icon={Radio}
        tone={pauseReason ? 'warning' : 'success'}
        title={timeLeft ? `${state} · ${timeLeft} left` : state}
        onPress={() => homeSheet.openSheet({ kind: 'shareMovement' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
