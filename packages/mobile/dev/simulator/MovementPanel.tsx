import type { Simulator } from './createSimulator';

export function MovementPanel(_props: { simulator: Simulator }) {
  return null;
}
