// A score as a ring with one segment per question.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import { QUESTIONS_PER_ROUND } from '../../services/api/quiz';

interface ScoreRingProps {
  score: number;
  size: number;
}

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 14;
const SEGMENT_LENGTH = CIRCUMFERENCE / QUESTIONS_PER_ROUND - GAP_LENGTH;

export function ScoreRing({ score, size }: ScoreRingProps) {
  const palette = usePalette();
  const scoreColor =
    score === QUESTIONS_PER_ROUND ? palette.success : palette.accent;
  return (
    <View
      accessible
      role="img"
      aria-label={`${score} of ${QUESTIONS_PER_ROUND} correct`}
      style={styles.ring}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {Array.from({ length: QUESTIONS_PER_ROUND }, (_, index) => (
          <Circle
            key={index}
            r={RADIUS}
            fill="none"
            stroke={index < score ? scoreColor : palette.border}
            strokeWidth={8}
            strokeLinecap="round"
            strokeDasharray={[SEGMENT_LENGTH, CIRCUMFERENCE]}
            transform={`rotate(${(360 * (index * (SEGMENT_LENGTH + GAP_LENGTH) + GAP_LENGTH / 2)) / CIRCUMFERENCE - 90})`}
          />
        ))}
      </Svg>
      <View aria-hidden style={styles.score}>
        <AppText
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size / 4, lineHeight: size / 3 }}
        >
          {score}/{QUESTIONS_PER_ROUND}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  score: { position: 'absolute' },
});
