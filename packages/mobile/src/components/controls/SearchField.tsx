// A search input with a button that clears it.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useIsLargeText } from '../layout/useIsLargeText';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  // A placeholder cannot wrap, so large text would clip the label.
  const placeholder = useIsLargeText() ? 'Search' : props.label;
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        label="Clear search"
        variant="plain"
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={placeholder}
      autoCorrect={false}
      returnKeyType="search"
      accessory={props.value ? clearButton : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginHorizontal: -spacing.m },
});
