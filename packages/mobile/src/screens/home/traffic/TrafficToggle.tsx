// The map button that turns the traffic layer on and off.

import { IconButton } from '../../../components/controls/IconButton';
import { useSetting } from '../../../hooks/useSetting';
import { TrafficLightIcon } from './TrafficLightIcon';

export function TrafficToggle() {
  const [isTrafficOn, setIsTrafficOn] = useSetting('isTrafficOn');
  return (
    <IconButton
      icon={TrafficLightIcon}
      label={isTrafficOn ? 'Hide traffic' : 'Show traffic'}
      variant={isTrafficOn ? 'mapActive' : 'map'}
      onPress={() => setIsTrafficOn(!isTrafficOn)}
    />
  );
}
