import { QuizScreen } from './QuizScreen';

export const quizScreens = {
  Quiz: QuizScreen,
};
