// One round: each question with its explanation, then the score.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import type { QuizRound } from '../../services/api/quiz';
import { QuestionView } from './QuestionView';
import { RoundProgress } from './RoundProgress';
import { RoundSummary } from './RoundSummary';
import { useQuizRound } from './useQuiz';

export function QuizRoundScreen({
  route,
}: StaticScreenProps<{ round: QuizRound }>) {
  const navigation = useNavigation();
  const {
    round,
    question,
    questionIndex,
    answerAction,
    restartAction,
    showNextQuestion,
  } = useQuizRound(route.params.round);
  const questionCount = round.questions.length;

  const header = (
    <>
      <View style={styles.closeButton}>
        <IconButton
          icon={X}
          label="Close quiz"
          size={32}
          onPress={navigation.goBack}
        />
      </View>
      <AppText role="heading" variant="row" maxFontSizeMultiplier={1.5}>
        {question
          ? `Question ${questionIndex + 1} of ${questionCount}`
          : 'Your score'}
      </AppText>
    </>
  );

  if (!question) {
    const footer = (
      <>
        <Button
          label="Play again"
          isLoading={restartAction.isPending}
          onPress={restartAction.mutate}
        />
        <Button
          label="See history"
          variant="secondary"
          onPress={navigation.goBack}
        />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <RoundSummary round={round} />
      </Screen>
    );
  }

  const nextLabel =
    questionIndex === questionCount - 1 ? 'See score' : 'Next question';
  return (
    // The key starts each question scrolled to its top.
    <Screen
      key={question.id}
      scrollsToEnd={question.answer !== null}
      header={header}
      footer={
        question.answer && (
          <Button label={nextLabel} onPress={showNextQuestion} />
        )
      }
    >
      <RoundProgress
        questionIndex={questionIndex}
        questionCount={questionCount}
      />
      <QuestionView
        question={question}
        progress={questionIndex / (questionCount - 1)}
        pendingIndex={answerAction.isPending ? answerAction.variables : null}
        onAnswer={answerAction.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As wide as the SOS pill, which centres the heading between them.
  closeButton: { width: 60, alignItems: 'flex-start' },
});
