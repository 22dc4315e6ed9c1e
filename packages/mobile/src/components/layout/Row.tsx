// Children side by side, with a gap from the spacing scale.

import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wraps?: boolean;
}

export function Row({
  gap = 's',
  align = 'center',
  justify,
  wraps,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        {
          columnGap: spacing[gap],
          rowGap: spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        wraps && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
