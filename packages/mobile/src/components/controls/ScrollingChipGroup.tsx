// A ChipGroup on one line, which scrolls to the screen's edges if it is too wide.

import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ChipGroup } from './ChipGroup';

export function ScrollingChipGroup<Value>(
  props: ComponentProps<typeof ChipGroup<Value>>
) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
