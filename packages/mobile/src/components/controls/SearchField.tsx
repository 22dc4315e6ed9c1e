// A search input with a button that clears it.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

// A placeholder cannot wrap, so at a larger scale it would be clipped.
const MAX_FONT_SCALE = 1.4;

export function SearchField(props: SearchFieldProps) {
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
      placeholder={props.label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
