// One bar per question, filled up to the current one.

import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { usePalette } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';

interface RoundProgressProps {
  questionIndex: number;
  questionCount: number;
}

export function RoundProgress({
  questionIndex,
  questionCount,
}: RoundProgressProps) {
  const palette = usePalette();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: questionCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor:
                index <= questionIndex ? palette.accent : palette.border,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 4, borderRadius: radii.round },
});
