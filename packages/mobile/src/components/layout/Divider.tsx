// The line between two rows or areas. An invisible one keeps its space.

import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

export function Divider({ isVisible = true }: { isVisible?: boolean }) {
  const palette = usePalette();
  const backgroundColor = isVisible ? palette.border : palette.transparent;
  return <View style={[styles.line, { backgroundColor }]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
