// Follows the traveller until the user moves the map, with Back and Recentre.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { Row } from '../../../components/layout/Row';
import { FollowingCamera } from '../../../components/map/FollowingCamera';
import { MapSlot } from '../../../components/map/MapSlot';
import { useCameraFollowing } from '../../../components/map/useCameraFollowing';
import { spacing } from '../../../theme/metrics';
import { PIN_TRANSITION_MS } from './TravellerPin';
import type { TrackProps } from './useTrackStore';

export const WATCH_ZOOM = 15;

export function WatchCamera({ trackStore }: Pick<TrackProps, 'trackStore'>) {
  const navigation = useNavigation();
  const lastPoint = useStore(trackStore, track => track.lastPoint);
  const { isFollowing, resumeFollowing } = useCameraFollowing();

  return (
    <>
      {lastPoint && isFollowing && (
        <FollowingCamera
          center={lastPoint}
          zoom={WATCH_ZOOM}
          transitionMs={PIN_TRANSITION_MS}
        />
      )}
      <MapSlot name="header">
        <Row justify="space-between" style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="map"
            onPress={navigation.goBack}
          />
          {lastPoint && (
            <IconButton
              icon={LocateFixed}
              label="Recentre"
              variant="map"
              color={isFollowing ? 'accent' : 'text'}
              onPress={resumeFollowing}
            />
          )}
        </Row>
      </MapSlot>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginBottom: spacing.s, pointerEvents: 'box-none' },
});
