import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type QuizRound = Schemas['QuizRoundResponse'];
export type QuizQuestion = Schemas['QuizQuestionResponse'];
export type QuizResult = Schemas['QuizResultResponse'];

export const QUESTIONS_PER_ROUND = 5;

export async function startQuizRound(http: HttpClient): Promise<QuizRound> {
  return (await http.post('/quiz/rounds')).data;
}

export async function answerQuizQuestion(
  http: HttpClient,
  roundId: string,
  questionId: string,
  selectedIndex: number
): Promise<QuizRound> {
  const url = `/quiz/rounds/${roundId}/answers/${questionId}`;
  return (await http.put(url, { selectedIndex })).data;
}

export async function listQuizResults(
  http: HttpClient,
  cursor?: string
): Promise<Schemas['QuizResultPage']> {
  return (await http.get('/quiz/results', { params: { cursor } })).data;
}
