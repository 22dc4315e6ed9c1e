import type { Page } from '@playwright/test';
import { pressButton } from './fixtures';

export async function answerQuestions(
  page: Page,
  questionCount: number
): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await pressButton(page, /^A: /);
    await pressButton(page, /Next question|See score/);
  }
}
