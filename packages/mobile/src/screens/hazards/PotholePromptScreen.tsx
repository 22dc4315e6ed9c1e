export function PotholePromptScreen() {
  return null;
}
