import {
  QUESTIONS_PER_ROUND,
  type QuizResult,
  type QuizRound,
} from '../../../src/services/api/quiz';
import type { Schemas } from '../../../src/services/api/types';
import { getRecord, toPage, type FakeRouter } from './FakeRouter';

const CORRECT_INDEX = 0;

function buildRound(): QuizRound {
  const questions = Array.from({ length: QUESTIONS_PER_ROUND }, (_, index) => ({
    id: `question-${index + 1}`,
    topic: 'weather' as const,
    text: `Text of question ${index + 1}`,
    options: ['Right', 'Wrong', 'Also wrong', 'Very wrong'],
    answer: null,
  }));
  return { id: 'round-1', questions, score: null, playedAt: null };
}

export function addQuizRoutes(router: FakeRouter) {
  const records = { round: buildRound(), results: [] as QuizResult[] };

  router.addRoute('POST', '/quiz/rounds', () => (records.round = buildRound()));
  router.addRoute<Schemas['QuizAnswerRequest'], QuizRound>(
    'PUT',
    '/quiz/rounds/:roundId/answers/:questionId',
    ({ pathParams, body: { selectedIndex } }) => {
      const { round, results } = records;
      getRecord(round.questions, pathParams.questionId).answer = {
        selectedIndex,
        correctIndex: CORRECT_INDEX,
        isCorrect: selectedIndex === CORRECT_INDEX,
        tip: 'A tip',
        explanation: 'An explanation',
      };
      if (round.questions.every(question => question.answer)) {
        round.score = round.questions.filter(
          question => question.answer?.isCorrect
        ).length;
        results.unshift({
          id: `result-${results.length}`,
          userId: 'user-1',
          score: round.score,
          playedAt: new Date().toISOString(),
        });
      }
      return round;
    }
  );
  router.addRoute('GET', '/quiz/results', (): Schemas['QuizResultPage'] => ({
    ...toPage(records.results),
    totalCount: records.results.length,
    bestResults: records.results,
  }));

  return records;
}
