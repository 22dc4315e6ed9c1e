// Recentre, mute and report: above SOS, or in a row where the map is too short.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { Row } from '../../../components/layout/Row';
import {
  getControlsLayout,
  getFreeHeight,
} from '../../../components/map/chromeLayout';
import { useMapScene } from '../../../components/map/mapScene';
import { MapSlot } from '../../../components/map/MapSlot';
import { useServices } from '../../../context/ServicesContext';
import { useSetting } from '../../../hooks/useSetting';

export const DRIVING_BUTTON_SIZE = 56;

interface NavigationButtonsProps {
  /** Absent while the map follows the user. */
  onRecentre?: () => void;
}

export function NavigationButtons({ onRecentre }: NavigationButtonsProps) {
  const { homeSheet } = useServices();
  const [isVoiceOn, setIsVoiceOn] = useSetting('isVoiceOn');
  const fitsAboveSos = useStore(
    useMapScene().store,
    state => getControlsLayout(getFreeHeight(state)) === 'column'
  );
  const size = fitsAboveSos ? DRIVING_BUTTON_SIZE : undefined;

  const buttons = (
    <>
      <IconButton
        icon={isVoiceOn ? Volume2 : VolumeX}
        label={isVoiceOn ? 'Mute voice' : 'Unmute voice'}
        variant="map"
        size={size}
        color={isVoiceOn ? 'text' : 'warning'}
        onPress={() => setIsVoiceOn(!isVoiceOn)}
      />
      <IconButton
        icon={MapPinPlus}
        label="Report hazard"
        variant="map"
        size={size}
        onPress={() => homeSheet.openSheet({ kind: 'reportHazard' })}
      />
    </>
  );

  return (
    <>
      <MapSlot name="floating">{buttons}</MapSlot>
      <MapSlot name="top">
        <Row>
          {!fitsAboveSos && buttons}
          {onRecentre && (
            <IconButton
              icon={LocateFixed}
              label="Recentre"
              variant="mapActive"
              size={size}
              onPress={onRecentre}
            />
          )}
        </Row>
      </MapSlot>
    </>
  );
}
