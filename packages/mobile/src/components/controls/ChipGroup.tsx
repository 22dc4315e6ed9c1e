// A choice of one among a few options, as chips that wrap.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Chip } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.s,
    maxWidth: '100%',
  },
});
