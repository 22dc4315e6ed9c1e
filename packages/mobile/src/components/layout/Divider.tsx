// The line between two rows.

import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

export function Divider() {
  const palette = usePalette();
  return <View style={[styles.line, { backgroundColor: palette.border }]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
