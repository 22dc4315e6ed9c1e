// One of a question's options. After the answer, it says whether it was right.

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { Column } from '../../components/layout/Column';
import { AppText } from '../../components/text/AppText';
import { IconCircle } from '../../components/text/IconCircle';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';
import { toneColors } from '../../theme/palette';

export type OptionState = 'open' | 'pending' | 'closed' | 'correct' | 'wrong';

interface AnswerOptionProps {
  letter: string;
  text: string;
  state: OptionState;
  onPress: () => void;
}

const MARK_SIZE = 28;

const VERDICTS = {
  correct: { tone: 'success', icon: Check, label: 'Correct answer' },
  wrong: { tone: 'warning', icon: X, label: 'Your answer' },
} as const;

export function AnswerOption({
  letter,
  text,
  state,
  onPress,
}: AnswerOptionProps) {
  const palette = usePalette();
  const verdict =
    state === 'correct' || state === 'wrong' ? VERDICTS[state] : null;
  const colors = verdict
    ? toneColors[verdict.tone]
    : ({ foreground: 'border', background: 'card' } as const);
  const style = [
    styles.option,
    {
      borderColor: palette[colors.foreground],
      backgroundColor: palette[colors.background],
    },
  ];

  const content = (
    <>
      {verdict ? (
        <IconCircle
          icon={verdict.icon}
          tone={verdict.tone}
          size={MARK_SIZE}
          isSolid
        />
      ) : (
        <View
          aria-hidden
          style={[styles.letter, { borderColor: palette.border }]}
        >
          <AppText
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
          >
            {letter}
          </AppText>
        </View>
      )}
      <Column isFlexible>
        <AppText
          variant="row"
          weight="medium"
          color={state === 'closed' ? 'textSecondary' : 'text'}
        >
          {text}
        </AppText>
        {verdict && (
          <AppText variant="caption" color={colors.foreground}>
            {verdict.label}
          </AppText>
        )}
      </Column>
      {state === 'pending' && (
        <ActivityIndicator aria-label="Checking" color={palette.accent} />
      )}
    </>
  );

  return state === 'open' ? (
    <Touchable
      aria-label={`${letter}: ${text}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 58,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderWidth: 1,
    borderRadius: radii.m,
  },
  letter: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
