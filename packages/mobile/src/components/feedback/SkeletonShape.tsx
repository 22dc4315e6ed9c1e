// One grey shape of a Skeleton.

import { View, type DimensionValue } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';

interface SkeletonShapeProps {
  width: DimensionValue;
  height: number;
  radius?: keyof typeof radii;
}

export function SkeletonShape({
  width,
  height,
  radius = 'round',
}: SkeletonShapeProps) {
  const backgroundColor = usePalette().skeleton;
  return (
    <View
      style={{ width, height, backgroundColor, borderRadius: radii[radius] }}
    />
  );
}
