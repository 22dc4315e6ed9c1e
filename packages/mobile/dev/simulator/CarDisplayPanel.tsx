import type { Simulator } from './createSimulator';

export function CarDisplayPanel(_props: { simulator: Simulator }) {
  return null;
}
