export const quizErrorMessages = {};
