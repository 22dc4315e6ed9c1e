// A traffic light in lucide's style, which that set lacks.

import type { LucideIcon, LucideProps } from 'lucide-react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

function TrafficLight({ size, color }: LucideProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Rect
        x={6}
        y={2}
        width={12}
        height={20}
        rx={4}
        fill="none"
        stroke={color}
        strokeWidth={2}
      />
      {[7, 12, 17].map(y => (
        <Circle key={y} cx={12} cy={y} r={1.6} fill={color} />
      ))}
    </Svg>
  );
}

export const TrafficLightIcon = TrafficLight as LucideIcon;
