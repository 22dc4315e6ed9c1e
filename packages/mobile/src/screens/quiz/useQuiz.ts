import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  answerQuizQuestion,
  listQuizResults,
  startQuizRound,
  type QuizRound,
} from '../../services/api/quiz';

export function useQuizResults() {
  const { http } = useServices();
  return usePagedQuery(['quiz', 'results'], cursor =>
    listQuizResults(http, cursor)
  );
}

export function useStartRound(onStart: (round: QuizRound) => void) {
  const { http } = useServices();
  return useAction(async () => onStart(await startQuizRound(http)));
}

/** `question` is undefined once the user has moved past the last one. */
export function useQuizRound(firstRound: QuizRound) {
  const { http, queryClient } = useServices();
  const [round, setRound] = useState(firstRound);
  const [questionIndex, setQuestionIndex] = useState(0);
  const question = round.questions.at(questionIndex);

  const answerAction = useAction(async (selectedIndex: number) => {
    const questionId = round.questions[questionIndex].id;
    const answeredRound = await answerQuizQuestion(
      http,
      round.id,
      questionId,
      selectedIndex
    );
    setRound(answeredRound);
    if (answeredRound.score !== null)
      void queryClient.invalidateQueries({ queryKey: ['quiz'] });
  });
  const restartAction = useStartRound(newRound => {
    setRound(newRound);
    setQuestionIndex(0);
  });

  return {
    round,
    question,
    questionIndex,
    answerAction,
    restartAction,
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
  };
}
