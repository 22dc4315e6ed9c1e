import { PotholePromptScreen } from './PotholePromptScreen';

export const hazardScreens = {
  PotholePrompt: PotholePromptScreen,
};
