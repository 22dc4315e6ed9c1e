import { QuizRoundScreen } from './QuizRoundScreen';
import { QuizScreen } from './QuizScreen';

export const quizScreens = { Quiz: QuizScreen, QuizRound: QuizRoundScreen };
