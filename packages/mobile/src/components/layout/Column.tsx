// Children stacked vertically, with a gap from the spacing scale.

import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
